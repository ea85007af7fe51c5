import { createEslintConfig } from '@chalkline/config/eslint';

export default createEslintConfig(import.meta.dirname);
