export * from './notices.hooks';
export {
  markAllNoticesReadWrite,
  markNoticeRead,
  updateNotificationSettingsWrite,
} from './notices.writes';
