import appConfig from '@chalkline/staff-app/app.json';
import type { ExpoConfig } from 'expo/config';

const { name, slug, version, icon } = appConfig.expo;

const config: ExpoConfig = { name, slug, version, platforms: ['web'], web: { favicon: icon } };

export default config;
