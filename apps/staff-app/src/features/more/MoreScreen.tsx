import { useAccount } from '@chalkline/api-client';
import { IconBlob, ListGroup, ListRow, SectionLabel } from '@chalkline/ui';
import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { joinDetails } from '../../formatting/details';
import { usePermittedScreens } from '../../navigation/permitted-screens';
import type { ScreenEntry } from '../../navigation/screen-definition';
import { getTabNames } from '../../navigation/tab-names';

/** Lists every permitted screen that has an `entry` and is not one of this user's tabs. */
export function MoreScreen(): ReactNode {
  const { user, school } = useAccount();
  return (
    <Screen title="More" subtitle={joinDetails(user.displayName, school.name)}>
      <ScrollContent>
        <MenuSection section="School" />
        <MenuSection section="You" />
      </ScrollContent>
    </Screen>
  );
}

function MenuSection({ section }: Pick<ScreenEntry, 'section'>): ReactNode {
  const navigation = useNavigation();
  const tabNames = getTabNames(useAccount().user.roles);
  const rows = usePermittedScreens().flatMap(({ name, entry }) =>
    entry?.section === section && !tabNames.includes(name) ? [{ name, ...entry }] : [],
  );
  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel label={section} />
      <ListGroup>
        {rows.map(({ name, title, description, icon, hue }) => (
          <ListRow
            key={name}
            title={title}
            detail={description}
            leading={<IconBlob icon={icon} hue={hue} />}
            onPress={() => navigation.dispatch(CommonActions.navigate(name))}
          />
        ))}
      </ListGroup>
    </>
  );
}
