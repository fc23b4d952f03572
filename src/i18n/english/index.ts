import annotator from './annotator.json';
import backup from './backup.json';
import camera from './camera.json';
import common from './common.json';
import customers from './customers.json';
import editor from './editor.json';
import equipment from './equipment.json';
import errors from './errors.json';
import home from './home.json';
import lock from './lock.json';
import measurements from './measurements.json';
import photos from './photos.json';
import preview from './preview.json';
import pro from './pro.json';
import report from './report.json';
import severity from './severity.json';
import shell from './shell.json';
import signature from './signature.json';
import status from './status.json';
import visit from './visit.json';
import voice from './voice.json';

export const english = {
  annotator,
  backup,
  camera,
  common,
  customers,
  editor,
  equipment,
  errors,
  home,
  lock,
  measurements,
  photos,
  preview,
  pro,
  report,
  severity,
  shell,
  signature,
  status,
  visit,
  voice,
};
