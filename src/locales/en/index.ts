import { account } from './account';
import { answers } from './answers';
import { auth } from './auth';
import { buying } from './buying';
import { clients } from './clients';
import { common } from './common';
import { contact } from './contact';
import { dictate } from './dictate';
import { farm } from './farm';
import { myFarm } from './myFarm';
import { notices } from './notices';
import { outbox } from './outbox';
import { photos } from './photos';
import { places } from './places';
import { plans } from './plans';
import { problems } from './problems';
import { report } from './report';
import { review } from './review';
import { route } from './route';
import { settings } from './settings';
import { shell } from './shell';
import { tabs } from './tabs';
import { tasks } from './tasks';
import { visits } from './visits';
import { voice } from './voice';

export const en = {
  account,
  answers,
  auth,
  buying,
  clients,
  common,
  contact,
  dictate,
  farm,
  myFarm,
  notices,
  outbox,
  photos,
  places,
  plans,
  problems,
  report,
  review,
  route,
  settings,
  shell,
  tabs,
  tasks,
  visits,
  voice,
};
