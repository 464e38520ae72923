import { DONE } from '@squash/core/api/fields';
import { playersApi } from '@squash/core/players/api';
import { openGamesApi } from '@squash/core/players/openGames';
import { requestChatApi, requestsApi } from '@squash/core/players/requests';
import { safetyApi } from '@squash/core/players/safety';
import type { RegisterRoute, RouteOptions } from '../platform/route';
import { chatHistory, markChatRead, sendMessage } from './chat';
import { nearbyPlayers } from './nearby';
import { forgetLocation } from './neighbourhood';
import { listOpenGames } from './openGameList';
import { cancelOpenGame, joinOpenGame, leaveOpenGame, postOpenGame } from './openGames';
import { readPlayerPage } from './playerPage';
import { countWaiting, listRequests, readRequest } from './requestRows';
import { answerRequest, sendRequest } from './requests';
import {
  blockedPlayers,
  blockPlayer,
  listReports,
  reportPlayer,
  setReportHandled,
  unblockPlayer,
} from './safety';

const perHour = (max: number): RouteOptions => ({ rateLimit: { max, timeWindow: '1 hour' } });

function requestRoutes(route: RegisterRoute): void {
  route(
    requestsApi.send,
    ({ context, user, body }) => sendRequest(context, user.id, body),
    perHour(100),
  );
  route(requestsApi.list, ({ context, user, query }) => listRequests(context, user.id, query));
  route(requestsApi.waiting, ({ context, user }) => countWaiting(context, user.id));
  route(requestsApi.read, ({ context, user, params }) => readRequest(context, user.id, params.id));
  route(requestsApi.accept, ({ context, user, params }) =>
    answerRequest(context, user.id, params.id, 'accepted'),
  );
  route(requestsApi.decline, ({ context, user, params }) =>
    answerRequest(context, user.id, params.id, 'declined'),
  );
  route(requestsApi.withdraw, ({ context, user, params }) =>
    answerRequest(context, user.id, params.id, 'withdrawn'),
  );
  route(requestChatApi.history, ({ context, user, params, query }) =>
    chatHistory(context, user.id, params.id, query),
  );
  route(
    requestChatApi.send,
    ({ context, user, params, body }) => sendMessage(context, user.id, params.id, body),
    perHour(1000),
  );
  route(requestChatApi.markRead, ({ context, user, params }) =>
    markChatRead(context, user.id, params.id).then(() => DONE),
  );
}

function safetyRoutes(route: RegisterRoute): void {
  route(safetyApi.block, ({ context, user, params }) =>
    blockPlayer(context, user.id, params.id).then(() => DONE),
  );
  route(safetyApi.unblock, ({ context, user, params }) =>
    unblockPlayer(context, user.id, params.id).then(() => DONE),
  );
  route(safetyApi.blocked, ({ context, user, query }) => blockedPlayers(context, user.id, query));
  route(
    safetyApi.report,
    ({ context, user, params, body }) =>
      reportPlayer(context, user.id, params.id, body).then(() => DONE),
    perHour(30),
  );
  route(safetyApi.reports, ({ context, query }) => listReports(context, query));
  route(safetyApi.setHandled, ({ context, params, body }) =>
    setReportHandled(context, params.id, body.handled).then(() => DONE),
  );
}

function openGameRoutes(route: RegisterRoute): void {
  route(openGamesApi.list, ({ context, user, query }) => listOpenGames(context, user.id, query));
  route(openGamesApi.post, ({ context, user, body }) => postOpenGame(context, user.id, body));
  route(
    openGamesApi.join,
    ({ context, user, params }) => joinOpenGame(context, user.id, params.id),
    perHour(60),
  );
  route(openGamesApi.leave, ({ context, user, params }) =>
    leaveOpenGame(context, user.id, params.id).then(() => DONE),
  );
  route(openGamesApi.cancel, ({ context, user, params }) =>
    cancelOpenGame(context, user.id, params.id),
  );
}

export function playerRoutes(route: RegisterRoute): void {
  route(playersApi.nearby, ({ context, user, query }) => nearbyPlayers(context, user.id, query));
  route(playersApi.forgetLocation, ({ context, user }) =>
    forgetLocation(context, user.id).then(() => DONE),
  );
  route(playersApi.read, ({ context, user, params }) => readPlayerPage(context, user, params.id));
  requestRoutes(route);
  safetyRoutes(route);
  openGameRoutes(route);
}
