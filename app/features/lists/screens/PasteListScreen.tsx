import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import partition from 'lodash-es/partition';
import { useTranslation } from 'react-i18next';

import { TextField } from '@app/components/forms/TextField';
import { Stack } from '@app/components/Inline';
import { ProductTile } from '@app/components/PictureTile';
import { GroupedList } from '@app/components/rows/GroupedList';
import { Row } from '@app/components/rows/Row';
import { GroupLabel, Section } from '@app/components/rows/Section';
import { SwitchRow } from '@app/components/rows/SwitchRow';
import { DeletedEntityScreen } from '@app/components/screens/DeletedEntityScreen';
import { FormScreen } from '@app/components/screens/FormScreen';
import { Caption, Text } from '@app/components/Text';
import { useAddToList } from '@app/features/products/hooks/useAddToList';
import { joinDetails } from '@app/i18n/joinDetails';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectList } from '@app/redux/selectors/lists';
import type { ScreenProps } from '@app/routes';

import { type PastedEntry, usePastedEntries } from '../hooks/usePastedEntries';

function PastedEntryRow({
  entry: { candidate, amount, note, error },
}: {
  entry: PastedEntry;
}) {
  const { formatAmount, formatCategory } = useLocale();

  return (
    <Row
      role="group"
      title={candidate.name}
      subtitle={
        error ? (
          <Caption color="danger">{error}</Caption>
        ) : (
          joinDetails(formatCategory(candidate.category), note)
        )
      }
      picture={<ProductTile product={candidate} />}
      value={
        !error && <Text color="textSecondary">{formatAmount(amount)}</Text>
      }
    />
  );
}

export function PasteListScreen({
  route,
}: ScreenProps<'PasteList'>): ReactNode {
  const { t } = useTranslation();
  const addToList = useAddToList();
  const list = useAppSelector(state => selectList(state, route.params.listId));
  const [text, setText] = useState('');
  const [shouldIncludeChecked, setShouldIncludeChecked] = useState(true);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { entries: allEntries, limitError } = usePastedEntries(text);
  if (!list) return <DeletedEntityScreen />;

  const entries = allEntries.filter(
    entry => shouldIncludeChecked || !entry.isChecked,
  );
  const [invalidEntries, validEntries] = partition(
    entries,
    entry => entry.error,
  );
  const emptyError =
    hasSubmitted && entries.length === 0 ? t('paste.empty') : undefined;

  function addEntries() {
    setHasSubmitted(true);
    return (
      entries.length > 0 &&
      invalidEntries.length === 0 &&
      addToList(list, entries)
    );
  }

  const fields = (
    <Stack>
      <TextField
        autoFocus
        multiline
        label={t('paste.label')}
        placeholder={t('paste.placeholder')}
        value={text}
        error={limitError ?? emptyError}
        onChangeText={setText}
        style={styles.input}
      />
      {allEntries.some(entry => entry.isChecked) && (
        <Section>
          <SwitchRow
            title={t('paste.includeChecked')}
            isOn={shouldIncludeChecked}
            onChange={setShouldIncludeChecked}
          />
        </Section>
      )}
    </Stack>
  );

  return (
    <FormScreen
      title={t('paste.title')}
      saveLabel={t('common.add')}
      isDirty={text !== ''}
      hasErrors={hasSubmitted && invalidEntries.length > 0}
      onSave={addEntries}
    >
      <GroupedList
        hasPictures
        header={fields}
        groups={[
          {
            key: 'invalid',
            header: <GroupLabel title={t('paste.invalidLines')} />,
            items: invalidEntries,
          },
          {
            key: 'valid',
            header: (
              <GroupLabel
                title={t('common.itemCount', { count: validEntries.length })}
              />
            ),
            items: validEntries,
          },
        ]}
        getItemKey={entry => entry.key}
        renderItem={entry => <PastedEntryRow entry={entry} />}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  input: { height: 148, paddingVertical: 12, textAlignVertical: 'top' },
});
