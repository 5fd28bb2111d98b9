import { defineRoute, type Route } from '../http/route.js';
import { deleteAccount } from './accountDeletion.js';
import {
  healthAccessUpdateSchema,
  participationUpdateSchema,
  profileUpdateSchema,
  userSchema,
} from './accountSchemas.js';
import { getUser, saveHealthAccess, saveParticipation, saveProfile } from './accountService.js';

export const accountRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/me',
      operationId: 'getUser',
      summary: "Read the caller's account",
      access: 'user',
      response: userSchema,
    },
    ({ session }, dependencies) => getUser(dependencies, session.userId),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/me',
      operationId: 'saveProfile',
      summary: 'Save the display name, units and time zone',
      access: 'user',
      body: profileUpdateSchema,
      response: userSchema,
      errorCodes: [
        'displayNameTooShort',
        'displayNameTooLong',
        'displayNameInvalidCharacter',
        'unknownTimeZone',
      ],
    },
    ({ session, body }, dependencies) => saveProfile(dependencies, session.userId, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/me',
      operationId: 'deleteUser',
      summary: 'Delete the account and every record about it',
      access: 'user',
    },
    ({ session }, dependencies) => deleteAccount(dependencies, session.userId),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/me/health-access',
      operationId: 'saveHealthAccess',
      summary: 'Save healthLinked, and optionally give or withdraw consent to uploads',
      access: 'user',
      body: healthAccessUpdateSchema,
      response: userSchema,
    },
    ({ session, body }, dependencies) => saveHealthAccess(dependencies, session.userId, body),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/me/participation',
      operationId: 'saveParticipation',
      summary: 'Pause or resume participation from the next team assignment',
      access: 'user',
      body: participationUpdateSchema,
      response: userSchema,
    },
    ({ session, body }, dependencies) => saveParticipation(dependencies, session.userId, body),
  ),
];
