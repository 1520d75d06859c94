import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { getCalendarWeeks } from '@app/data/calendar';
import { getDayOfMonth, getMonth, shiftMonth } from '@app/data/dates';
import { useLocale } from '@app/i18n/LocaleProvider';
import { MIN_TOUCH_SIZE, RADII } from '@app/theme/metrics';
import { TONES } from '@app/theme/tones';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useToday } from '../hooks/useToday';
import { IconButton } from '../IconButton';
import { Caption, Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  selectedDate: string | undefined;
  maxDate?: string;
  onSelect(date: string): void;
}

export function Calendar({
  selectedDate,
  maxDate = '9999-12-31',
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { region, formatDate } = useLocale();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(selectedDate ?? today));
  const monthTitle = formatDate(month, 'monthYear');
  useAnnouncement(monthTitle);
  const weeks = getCalendarWeeks(month, region);

  function renderDay(date: string) {
    if (getMonth(date) !== month) return <View key={date} style={styles.day} />;

    const todayTone = date === today ? TONES.accent : undefined;
    const tone = date === selectedDate ? TONES.strongAccent : todayTone;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={date === selectedDate}
        aria-label={formatDate(date, 'full')}
        background={tone?.background}
        disabled={date > maxDate}
        onPress={() => onSelect(date)}
        style={styles.day}
      >
        <Text variant="label" weight="medium" color={tone?.foreground}>
          {getDayOfMonth(date)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.line}>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <Text variant="title" isCentered style={styles.fill}>
          {monthTitle}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          isDisabled={month >= getMonth(maxDate)}
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.line}>
        {weeks[0]?.map(date => (
          <Caption key={date} isCentered style={styles.fill}>
            {formatDate(date, 'weekday')}
          </Caption>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.line}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', flexDirection: 'row' },
  fill: { flex: 1 },
  day: {
    alignItems: 'center',
    borderRadius: RADII.tile,
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
});
