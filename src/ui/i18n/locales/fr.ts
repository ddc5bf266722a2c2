import account from './fr/account.json';
import common from './fr/common.json';
import exportTexts from './fr/export.json';
import history from './fr/history.json';
import map from './fr/map.json';
import notes from './fr/notes.json';
import outbox from './fr/outbox.json';
import parts from './fr/parts.json';
import photos from './fr/photos.json';
import settings from './fr/settings.json';
import signing from './fr/signing.json';
import sync from './fr/sync.json';
import task from './fr/task.json';
import time from './fr/time.json';
import today from './fr/today.json';
import worksheet from './fr/worksheet.json';

export const fr = {
  account,
  common,
  export: exportTexts,
  history,
  map,
  notes,
  outbox,
  parts,
  photos,
  settings,
  signing,
  sync,
  task,
  time,
  today,
  worksheet,
};
