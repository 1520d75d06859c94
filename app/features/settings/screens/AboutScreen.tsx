import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useTranslation } from 'react-i18next';

import { HighlightCard } from '@app/components/HighlightCard';
import { Icon } from '@app/components/Icon';
import { IconTile } from '@app/components/PictureTile';
import { Row } from '@app/components/rows/Row';
import { Section } from '@app/components/rows/Section';
import { Screen } from '@app/components/screens/Screen';
import { ScrollContent } from '@app/components/screens/ScrollContent';
import { OPEN_FOOD_FACTS_URL } from '@app/features/scanner/components/LookupCredit';
import { joinDetails } from '@app/i18n/joinDetails';

import { displayName } from '../../../../app.json';
import { version } from '../../../../package.json';

const PRIVACY_TOPICS = [
  { topic: 'storage', icon: 'cellphone-lock' },
  { topic: 'lookup', icon: 'barcode-scan' },
  { topic: 'backup', icon: 'backup-restore' },
] as const;

const CREDITS = [
  {
    use: 'productData',
    name: 'Open Food Facts',
    licence: 'ODbL 1.0',
    url: OPEN_FOOD_FACTS_URL,
  },
  {
    use: 'pictures',
    name: 'Fluent Emoji © Microsoft',
    licence: 'MIT',
    url: 'https://github.com/microsoft/fluentui-emoji',
  },
  {
    use: 'icons',
    name: 'Material Design Icons',
    licence: 'Apache 2.0',
    url: 'https://pictogrammers.com/library/mdi/',
  },
  {
    use: 'typeface',
    name: 'Inter',
    licence: 'SIL OFL 1.1',
    url: 'https://rsms.me/inter/',
  },
  {
    use: 'framework',
    name: 'React Native',
    licence: 'MIT',
    url: 'https://reactnative.dev',
  },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('about.title')}>
      <ScrollContent>
        <HighlightCard
          illustration="basket"
          title={displayName}
          message={t('about.version', { version })}
        />
        <Section hasPictures title={t('settings.privacy')}>
          {PRIVACY_TOPICS.map(({ topic, icon }) => (
            <Row
              key={topic}
              title={t(`about.privacy.${topic}Title`)}
              subtitle={t(`about.privacy.${topic}`)}
              picture={<IconTile icon={icon} />}
            />
          ))}
        </Section>
        <Section title={t('about.credits')}>
          {CREDITS.map(({ use, name, licence, url }) => (
            <Row
              key={use}
              role="link"
              title={name}
              subtitle={joinDetails(t(`about.uses.${use}`), licence)}
              accessory={
                <Icon name="open-in-new" size={18} color="textSecondary" />
              }
              onPress={() => Linking.openURL(url)}
            />
          ))}
        </Section>
      </ScrollContent>
    </Screen>
  );
}
