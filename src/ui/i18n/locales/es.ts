import account from './es/account.json';
import common from './es/common.json';
import exportTexts from './es/export.json';
import history from './es/history.json';
import map from './es/map.json';
import notes from './es/notes.json';
import outbox from './es/outbox.json';
import parts from './es/parts.json';
import photos from './es/photos.json';
import settings from './es/settings.json';
import signing from './es/signing.json';
import sync from './es/sync.json';
import task from './es/task.json';
import time from './es/time.json';
import today from './es/today.json';
import worksheet from './es/worksheet.json';

export const es = {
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
