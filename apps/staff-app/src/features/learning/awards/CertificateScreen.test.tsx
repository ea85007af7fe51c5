import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../test/interactions';
import { mockServer, openScreen, renderSignedInApp } from '../../../../test/render-app';
import { buildCertificatePdf } from './certificate-pdf';

const CERTIFICATE = {
  id: 'certificate-1',
  courseId: 'course-1',
  title: 'Bus safety',
  serial: '0A1B-2C3D-4E5F',
  issuedAt: '2027-01-11T23:30:00-08:00',
};

async function openCertificate(plan = 'plus') {
  const adapters = await renderSignedInApp(['teacher'], { school: { plan } });
  openScreen('Certificate', { id: CERTIFICATE.id });
  return adapters;
}

test.each([
  ['ليلى الحربي', 'ليلى الحربي'],
  ['王小雨', '王小雨'],
  ['<b>Ann</b>', '&lt;b&gt;Ann&lt;/b&gt;'],
])('the PDF prints the name %s as typed', (recipientName, expectedHtml) => {
  expect(buildCertificatePdf({ recipientName }).html).toContain(
    `<h2 dir="auto">${expectedHtml}</h2>`,
  );
});

test('the shared PDF has the school’s date and the serial', async () => {
  mockServer.respond('GET /certificates/certificate-1', CERTIFICATE);
  const { printer } = await openCertificate();

  await pressButton('Share as PDF');

  await waitFor(() => expect(printer.sharedDocuments).toHaveLength(1));
  expect(printer.sharedDocuments[0].html).toContain('11 January 2027 · No. 0A1B-2C3D-4E5F');
});

test('a free school sees the locked card', async () => {
  await openCertificate('free');

  expect(await screen.findByText('Ask your administrator')).toBeVisible();
});

test('a 402 shows the locked card before the phone knows of a downgrade', async () => {
  mockServer.reject('GET /certificates/certificate-1', 402);

  await openCertificate();

  expect(await screen.findByText('Ask your administrator')).toBeVisible();
});
