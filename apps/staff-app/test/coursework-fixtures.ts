import { mockServer, openScreen, renderSignedInApp } from './render-app';
import { CLASS_5B, createPage } from './school-fixtures';

export const COURSEWORK = {
  classId: CLASS_5B.id,
  className: '5B',
  subject: 'Mathematics',
  title: 'Fractions',
  authorName: 'Sam Ortiz',
};

/** Opens a screen as a teacher who may write only Mathematics in 5B. */
export async function openTeacherScreen(name: string, params?: object) {
  const schoolClass = {
    ...CLASS_5B,
    canWriteAllSubjects: false,
    writableSubjects: ['Mathematics'],
  };
  mockServer.respond('GET /classes', createPage(schoolClass));
  const adapters = await renderSignedInApp(['teacher']);
  openScreen(name, params);
  return adapters;
}
