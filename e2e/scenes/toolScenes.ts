import {
  fillField,
  pickFile,
  pressButton,
  pressElement,
  pressRow,
  pressTab,
  type Scenes,
  type Step,
} from './steps';

const SAVED_CODE = 'barcode=036000291452';
const FOUND_CODE = 'barcode=3017620422003';
const UNKNOWN_CODE = 'barcode=4006381333931';
const CSV_HEADER = 'Date,Product,Store,Price\n';

const openScanner = pressTab('scan');
const openSettings = pressButton('settings.title');
const openRestore = [openSettings, pressButton('restore.title')];
const openCsv = [openSettings, pressButton('csv.title')];

const pickOwnBackup: Step = async app => {
  const backup = await app.downloadFile(new RegExp(app.t('backup.never')));
  await app.pressButton(app.t('restore.title'));
  await app.pickFile(app.t('restore.chooseFile'), backup);
};

export const TOOL_SCENES: Scenes = {
  scanner: ['data=demo', openScanner],
  'scanner-denied': [
    'data=demo&camera=denied',
    openScanner,
    fillField('scanner.entryLabel', '3017620422004'),
    pressButton('scanner.lookUp'),
  ],
  'scanner-no-camera': ['data=demo&camera=noDevice', openScanner],
  'scanner-error': ['data=demo&camera=error', openScanner],
  'scanner-type-code': [
    'data=demo',
    openScanner,
    pressButton('scanner.typeCode'),
  ],
  'scanner-known': [`data=demo&${SAVED_CODE}`, openScanner],
  'scanner-looking-up': [
    `data=demo&network=timeout&${FOUND_CODE}`,
    openScanner,
  ],
  'scanner-found': [`data=demo&${FOUND_CODE}`, openScanner],
  'scanner-offline': [`data=demo&network=error&${UNKNOWN_CODE}`, openScanner],
  'scanner-link': [
    `data=demo&${UNKNOWN_CODE}`,
    openScanner,
    pressButton('scanner.link'),
  ],
  'scanner-several': [
    'data=demo',
    openScanner,
    pressButton('batch.title'),
    pressElement('radio', 'tabs.inventory'),
    ...['036000291452', '4006381333931'].flatMap(code => [
      pressButton('scanner.typeCode'),
      fillField('scanner.entryLabel', code),
      pressButton('scanner.lookUp'),
    ]),
  ],
  settings: ['data=demo', openSettings],
  'settings-language': [
    'data=demo',
    openSettings,
    pressRow('settings.language'),
  ],
  'settings-currency': ['data=demo', openSettings, pressRow('currency.title')],
  'settings-about': ['data=demo', openSettings, pressButton('about.title')],
  restore: ['data=demo', ...openRestore],
  'restore-confirm': ['data=demo', openSettings, pickOwnBackup],
  'restore-error': [
    'data=demo',
    ...openRestore,
    pickFile('restore.chooseFile', '{}'),
  ],
  recovery: ['data=unreadable'],
  csv: ['data=demo', ...openCsv],
  'csv-preview': [
    'data=demo',
    ...openCsv,
    pickFile(
      'csv.importPrices',
      `${CSV_HEADER}2024-05-17,Tofu,Asia Market,2\n2024-05-17,Milk,Greenway,free`,
    ),
  ],
  'csv-date-question': [
    'data=demo',
    ...openCsv,
    pickFile('csv.importPrices', `${CSV_HEADER}03/04/2024,Tofu,Asia Market,2`),
  ],
  'csv-error': [
    'data=demo',
    ...openCsv,
    pickFile('csv.importPrices', 'Product,Store\nTofu,Asia Market'),
  ],
};
