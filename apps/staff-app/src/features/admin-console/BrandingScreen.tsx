import {
  getErrorBody,
  useAccount,
  useIsOffline,
  type BrandingImageKind,
} from '@chalkline/api-client';
import { uploadBrandingImage } from '@chalkline/api-client/schools';
import { Button, Card, Stack, Text, useToast } from '@chalkline/ui';
import { useMutation } from '@tanstack/react-query';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import type { ReactNode } from 'react';

import { useAdapters } from '../../adapters';
import { SchoolSplash } from '../../components/SchoolSplash';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';

const IMAGE_TEXTS: Record<BrandingImageKind, { name: string; hint: string }> = {
  logo: { name: 'Logo', hint: 'A square picture works best. It is shown on white.' },
  splash: { name: 'Splash image', hint: 'A wide photo, shown darkened behind your logo.' },
};

export function BrandingScreen(): ReactNode {
  return (
    <Screen title="Branding" subtitle="What staff see when they sign in">
      <ScrollContent>
        <SchoolSplash branding={useAccount().school} />
        <ImageCard kind="logo" />
        <ImageCard kind="splash" />
      </ScrollContent>
    </Screen>
  );
}

function ImageCard({ kind }: { kind: BrandingImageKind }): ReactNode {
  const { name, hint } = IMAGE_TEXTS[kind];
  const { files } = useAdapters();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      const [image] = await files.pickImages(1);
      if (image) {
        await uploadBrandingImage(kind, await files.renderImage(image));
        showToast(`${name} saved`);
      }
    },
  });

  return (
    <Card>
      <Stack gap="none">
        <Text variant="rowTitle">{name}</Text>
        <Text variant="detail" hue={error ? 'error' : undefined}>
          {error ? getErrorBody(error).message : hint}
        </Text>
      </Stack>
      <Button
        label={`Choose a ${name.toLowerCase()}`}
        icon={ImageIcon}
        variant="tonal"
        isLoading={isPending}
        isDisabled={isOffline}
        onPress={mutate}
      />
    </Card>
  );
}
