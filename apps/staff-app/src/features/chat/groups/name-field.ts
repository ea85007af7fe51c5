export const GROUP_NAME_PROPS = {
  label: 'Group name',
  placeholder: 'Year 5 teachers',
  maxLength: 120,
};

export const MISSING_NAME_MESSAGE = 'Give the group a name.';
