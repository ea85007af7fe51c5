import { useAccount } from '@chalkline/api-client';
import { useCertificate } from '@chalkline/api-client/learning';
import {
  brandColors,
  Button,
  Card,
  Hero,
  radius,
  spacing,
  Stack,
  Text,
  useToast,
} from '@chalkline/ui';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { CheckFatIcon } from 'phosphor-react-native/src/icons/CheckFat';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAdapters } from '../../../adapters';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useScreenParams } from '../../../navigation/screen-definition';
import { useUnavailableRedirect } from '../../../navigation/use-unavailable-redirect';
import { buildCertificatePdf } from './certificate-pdf';
import { buildCertificateText, type CertificateText } from './certificate-text';
import { Medal } from './Medal';

export function CertificateScreen(): ReactNode {
  const account = useAccount();
  const query = useCertificate(useScreenParams<'Certificate'>().id);
  useUnavailableRedirect(query.error);

  return (
    <Screen
      title="Certificate"
      footer={query.data && <ShareButton text={buildCertificateText(query.data, account)} />}
    >
      <QueryContent query={query} subject="this certificate">
        {(certificate) => (
          <ScrollContent>
            <CertificateCard text={buildCertificateText(certificate, account)} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

function ShareButton({ text }: { text: CertificateText }): ReactNode {
  const { printer } = useAdapters();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => printer.sharePdf(buildCertificatePdf(text)),
    onError: () => showToast('Couldn’t make the PDF. Try again.'),
  });
  return (
    <Button
      label="Share as PDF"
      icon={ExportIcon}
      hue="teaching"
      isLoading={isPending}
      onPress={mutate}
    />
  );
}

function CertificateCard({ text }: { text: CertificateText }): ReactNode {
  return (
    <Hero style={styles.frame}>
      <Card align="center" gap="lg" style={styles.page}>
        <Stack gap="xs" align="center">
          {text.logoUrl && <Image source={text.logoUrl} contentFit="contain" style={styles.logo} />}
          <Text variant="rowTitle" align="center">
            {text.schoolName}
          </Text>
        </Stack>
        <Text variant="caption" hue="teaching" align="center" role="heading">
          {text.heading}
        </Text>
        <Stack gap="xs" style={styles.citation}>
          <Text variant="title" align="center">
            {text.recipientName}
          </Text>
          <Text hue="neutral" align="center">
            {text.reason}
          </Text>
          <Text variant="section" align="center">
            {text.title}
          </Text>
        </Stack>
        <Medal icon={CheckFatIcon} size={104} />
        <Text variant="detail" align="center">{`${text.issueDate}\nNo. ${text.serial}`}</Text>
      </Card>
    </Hero>
  );
}

const styles = StyleSheet.create({
  frame: { padding: spacing.sm },
  page: {
    paddingVertical: spacing.xl,
    borderWidth: 2,
    borderColor: brandColors.accent,
    borderRadius: radius.tile,
  },
  logo: { width: 64, height: 64, borderRadius: radius.control },
  citation: { alignSelf: 'stretch' },
});
