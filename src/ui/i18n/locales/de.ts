import account from './de/account.json';
import common from './de/common.json';
import exportTexts from './de/export.json';
import history from './de/history.json';
import map from './de/map.json';
import notes from './de/notes.json';
import outbox from './de/outbox.json';
import parts from './de/parts.json';
import photos from './de/photos.json';
import settings from './de/settings.json';
import signing from './de/signing.json';
import sync from './de/sync.json';
import task from './de/task.json';
import time from './de/time.json';
import today from './de/today.json';
import worksheet from './de/worksheet.json';

export const de = {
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
