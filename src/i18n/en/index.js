import { auth } from './auth';
import { capture } from './capture';
import { common } from './common';
import { errors } from './errors';
import { loads } from './loads';
import { messages } from './messages';
import { settings } from './settings';
import { sync } from './sync';
import { tickets } from './tickets';

export const en = { auth, capture, common, errors, loads, messages, settings, sync, tickets };
