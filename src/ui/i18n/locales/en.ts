import account from './en/account.json';
import common from './en/common.json';
import exportTexts from './en/export.json';
import history from './en/history.json';
import map from './en/map.json';
import notes from './en/notes.json';
import outbox from './en/outbox.json';
import parts from './en/parts.json';
import photos from './en/photos.json';
import settings from './en/settings.json';
import signing from './en/signing.json';
import sync from './en/sync.json';
import task from './en/task.json';
import time from './en/time.json';
import today from './en/today.json';
import worksheet from './en/worksheet.json';

export const en = {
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
