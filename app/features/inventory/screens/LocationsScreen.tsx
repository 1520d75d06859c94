import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@app/components/Button';
import { useDoubleTapGuard } from '@app/components/hooks/doubleTap';
import { useRunOperation } from '@app/components/hooks/useRunOperation';
import type { IconName } from '@app/components/Icon';
import { IconButton } from '@app/components/IconButton';
import { IconTile } from '@app/components/PictureTile';
import { Row } from '@app/components/rows/Row';
import { Section } from '@app/components/rows/Section';
import { Screen } from '@app/components/screens/Screen';
import { ScrollContent } from '@app/components/screens/ScrollContent';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { type BuiltInLocation, isBuiltInLocation } from '@app/data/locations';
import { useAppSelector } from '@app/redux/hooks';
import { selectInventoryTable } from '@app/redux/selectors/tables';
import { operations } from '@app/redux/userDataSlice';

import { LocationNameSheet } from '../components/LocationNameSheet';
import { useLocationOptions } from '../hooks/useLocationOptions';

const LOCATION_ICONS: Record<BuiltInLocation, IconName> = {
  fridge: 'fridge-outline',
  pantry: 'cupboard-outline',
  bathroom: 'shower',
  freezer: 'snowflake',
};

function LocationButtons({
  name,
  onDelete,
}: {
  name: string;
  onDelete(): void;
}) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('common.renameNamed', { name })}
        onPress={() => openSheet(<LocationNameSheet oldName={name} />)}
      />
      <IconButton
        icon="trash-can-outline"
        color="danger"
        label={t('common.removeNamed', { name })}
        onPress={onDelete}
      />
    </>
  );
}

export function LocationsScreen(): ReactNode {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const runOperation = useRunOperation();
  const guardDoubleTap = useDoubleTapGuard();
  const options = useLocationOptions();
  const items = Object.values(useAppSelector(selectInventoryTable));

  function deleteLocation(name: string) {
    guardDoubleTap(() =>
      runOperation(
        operations.deleteLocation(name),
        t('common.deleted', { name }),
      ),
    );
  }

  return (
    <Screen
      title={t('locations.title')}
      footer={
        <Button
          icon="plus"
          label={t('locations.new')}
          onPress={() => openSheet(<LocationNameSheet />)}
        />
      }
    >
      <ScrollContent>
        <Section hasPictures footnote={t('locations.footnote')}>
          {options.map(({ value: location, label }) => (
            <Row
              key={location}
              title={label}
              subtitle={t('common.itemCount', {
                count: items.filter(item => item.location === location).length,
              })}
              picture={
                <IconTile
                  icon={
                    isBuiltInLocation(location)
                      ? LOCATION_ICONS[location]
                      : 'archive-outline'
                  }
                />
              }
              control={
                !isBuiltInLocation(location) && (
                  <LocationButtons
                    name={location}
                    onDelete={() => deleteLocation(location)}
                  />
                )
              }
            />
          ))}
        </Section>
      </ScrollContent>
    </Screen>
  );
}
