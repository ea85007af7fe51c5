import { requireText } from '../../../components/forms/text-rules';

export const GROUP_NAME_PROPS = {
  label: 'Group name',
  placeholder: 'Year 5 teachers',
  maxLength: 120,
  rules: requireText('Give the group a name.'),
};
