import { basename } from 'node:path';
import sharp from 'sharp';
import { accountsApi } from '@squash/core/accounts/api';
import { drawsApi } from '@squash/core/draws/api';
import { localApi } from '@squash/core/draws/localApi';
import { organiserApi } from '@squash/core/draws/organiserApi';
import { federationApi } from '@squash/core/federation/api';
import { laddersApi } from '@squash/core/ladders/api';
import { leaguesApi, teamsApi, tiesApi } from '@squash/core/leagues/api';
import { matchesApi } from '@squash/core/matches/api';
import { mediaApi } from '@squash/core/media/api';
import { playersApi } from '@squash/core/players/api';
import { openGamesApi } from '@squash/core/players/openGames';
import { requestChatApi, requestsApi } from '@squash/core/players/requests';
import { safetyApi } from '@squash/core/players/safety';
import { supportApi } from '@squash/core/support/api';
import { tournamentsApi } from '@squash/core/tournaments/api';
import { clubLifeApi } from '@squash/core/venues/clubLife';
import { videosApi } from '@squash/core/videos/api';
import { sha256 } from '../accounts/sessions';
import { A_WINS, testEvent } from '../draws/testDraws';
import {
  between,
  entryAgainst,
  markMatch,
  playMatch,
  STRAIGHT_WIN,
  tapsFor,
} from '../matches/testMatches';
import { addClub } from '../players/testPlayers';
import { only } from '../platform/sql';
import type { TestUser } from '../testing/apiClient';
import type { TestServer } from '../testing/testServer';
import { testFacts } from '../tournaments/testFacts';
import type { MockYoutube } from '../videos/youtube/mockYoutube';
import type { Traces } from './testSearch';

const HOME = { lat: 18.57, lng: 73.79 };

interface Ref {
  id: string;
}

/** One person who uses every part of the product through the API, and all that they leave in it. */
export class Footprint {
  readonly traces: Traces = { ...HOME };
  /** The records that they share with others. */
  readonly ids: string[] = [];

  private constructor(
    private readonly server: TestServer,
    readonly leaver: TestUser,
    readonly rival: TestUser,
    readonly staff: TestUser,
    readonly club: Ref,
  ) {}

  static async begin(server: TestServer): Promise<Footprint> {
    const club = { id: await addClub(server.context, 'Lakeside') };
    const profile = { homeClubIds: [club.id] };
    const leaver = await server.newPlayer('Zubeida Quillon', profile);
    const rival = await server.newPlayer('Rival', { ...profile, phone: '+447700900002' });
    return new Footprint(server, leaver, rival, await server.staff(), club);
  }

  /** A text that occurs nowhere else. */
  private text(what: string): string {
    return (this.traces[what] = `Private ${what}`);
  }

  private share({ id }: Ref): Ref {
    this.ids.push(id);
    return { id };
  }

  private async photo(what: string): Promise<string> {
    const content = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
      .png()
      .toBuffer();
    const { url } = await this.leaver.call(mediaApi.upload, { file: { name: 'a.png', content } });
    this.traces[what] = basename(url);
    return url;
  }

  async profile(): Promise<void> {
    const { server, leaver, staff } = this;
    const [phone, federationId] = ['+447700900001', 'ZQ48151623'];
    const { email, token } = leaver;
    Object.assign(this.traces, {
      name: 'Quillon',
      phone,
      federationId,
      email,
      session: sha256(token),
    });
    const photoUrl = await this.photo('profile photo');
    await leaver.call(accountsApi.editProfile, { body: { phone, federationId, photoUrl } });
    await leaver.call(playersApi.nearby, { query: HOME });
    await server.call(accountsApi.requestCode, { body: { email } });
    await staff.call(clubLifeApi.setCoachBadge, {
      params: this.share(leaver),
      body: { isCoach: true },
    });
  }

  async conversations(): Promise<void> {
    const { server, leaver, rival, staff } = this;
    const body = { toId: rival.id, note: this.text('request note') };
    const params = this.share(await leaver.call(requestsApi.send, { body }));
    await rival.call(requestsApi.accept, { params });
    await leaver.call(requestChatApi.send, { params, body: { text: this.text('chat message') } });
    await rival.call(requestChatApi.send, { params, body: { text: this.text('chat answer') } });
    await leaver.call(supportApi.send, { params: leaver, body: { text: this.text('question') } });
    await staff.call(supportApi.send, {
      params: leaver,
      body: { text: this.text('staff answer') },
    });
    await leaver.call(supportApi.send, {
      params: leaver,
      body: { text: this.text('second question') },
    });

    const pest = await server.newPlayer('Pest');
    await pest.call(safetyApi.report, {
      params: leaver,
      body: { reason: 'other', details: this.text('report received') },
    });
    await leaver.call(safetyApi.report, {
      params: pest,
      body: { reason: 'spam', details: this.text('report made'), block: true },
    });
  }

  async clubLife(): Promise<void> {
    const { server, leaver, rival } = this;
    const params = this.share(this.club);
    await leaver.call(clubLifeApi.post, {
      params,
      body: { text: this.text('post'), imageUrl: await this.photo('post photo') },
    });
    const startsAt = server.context.clock.daysFromNow(60).toISOString();
    for (const [host, guest] of [
      [leaver, rival],
      [rival, leaver],
    ] as const) {
      const game = await host.call(openGamesApi.post, {
        body: { clubId: params.id, startsAt, level: 'pro' },
      });
      await guest.call(openGamesApi.join, { params: this.share(game) });
    }

    for (const player of [rival, leaver]) await player.call(laddersApi.join, { params });
    const { id } = await leaver.call(laddersApi.challenge, {
      params,
      body: { defenderId: rival.id },
    });
    const win = await leaver.call(matchesApi.record, {
      body: { ...entryAgainst(rival), fixture: { kind: 'challenge', id } },
    });
    await rival.call(matchesApi.confirm, { params: this.share(win) });
    await rival.call(laddersApi.challenge, { params, body: { defenderId: leaver.id } });
  }

  async matches(): Promise<void> {
    const { leaver, rival } = this;
    this.share(await playMatch(leaver, rival));
    const alone = { playerA: { userId: leaver.id }, playerB: { name: this.text('guest name') } };
    for (const players of [between(leaver, rival), alone]) {
      await leaver.call(
        matchesApi.finalise,
        await markMatch(leaver, players, tapsFor(STRAIGHT_WIN)),
      );
    }
    const claimed = await rival.call(matchesApi.record, {
      body: entryAgainst(leaver, '11-0 11-0 11-0'),
    });
    await leaver.call(matchesApi.dispute, {
      params: this.share(claimed),
      body: { reason: this.text('dispute reason') },
    });
  }

  /** The federation's files spell the name their own way, and keep their own record of it. */
  async federationDraw(): Promise<Ref> {
    const { server, leaver, rival, staff } = this;
    const event = await testEvent(server);
    const params = this.share(event);
    await rival.call(accountsApi.editProfile, { body: { federationId: 'R1' } });
    const federationId = String(this.traces.federationId);
    await leaver.call(tournamentsApi.watch, { params });
    await event.load(
      'entries',
      `Category,Player,Federation ID\nGU15,Zubeida Q,${federationId}\nGU15,Rival,R1`,
    );
    await staff.call(federationApi.decideClaim, {
      params: leaver,
      body: { federationId, verified: true },
    });
    await staff.call(federationApi.decideClaim, {
      params: rival,
      body: { federationId: 'R1', verified: true },
    });
    await event.load(
      'draws',
      `Category,Round,Slot,Player A,ID A,Player B,ID B\nGU15,Final,1,Zubeida Q,${federationId},Rival,R1`,
    );
    await staff.call(organiserApi.enterResult, {
      params: this.share(await event.match(1, 1)),
      body: A_WINS,
    });
    await staff.call(organiserApi.nameReferee, { params: { ...params, userId: leaver.id } });
    for (const player of (await leaver.call(federationApi.search, { query: {} })).items) {
      await leaver.call(federationApi.follow, { params: this.share(player) });
    }
    return params;
  }

  async localDraw(): Promise<Ref> {
    const { leaver, rival } = this;
    const invite = async (name: string): Promise<Ref> => {
      const params = this.share(await leaver.call(localApi.create, { body: testFacts({ name }) }));
      for (const { id: userId } of [leaver, rival]) {
        await leaver.call(localApi.invite, { params, body: { userId, category: 'GU15' } });
      }
      return params;
    };
    await rival.call(tournamentsApi.watch, {
      params: await invite(this.text('unplayed tournament')),
    });
    const params = { ...(await invite('Lakeside Cup')), category: 'GU15' } as const;
    const entry = only((await rival.call(drawsApi.overview, { params })).own);
    await rival.call(localApi.answer, { params: entry, body: { accept: true } });
    await leaver.call(organiserApi.makeDraw, { params, body: {} });
    const final = only((await leaver.call(drawsApi.draw, { params })).items);
    await leaver.call(organiserApi.enterResult, { params: this.share(final), body: A_WINS });
    return params;
  }

  async league(): Promise<Ref> {
    const { server, leaver, rival } = this;
    const settings = { season: '2030', groupCount: 1, rubbersPerTie: 1, bestOf: 5 } as const;
    await leaver.call(leaguesApi.create, {
      body: { ...settings, name: this.text('unplayed league') },
    });
    const params = this.share(
      await leaver.call(leaguesApi.create, { body: { ...settings, name: 'Spring League' } }),
    );
    const captains = { Owls: leaver, Kites: rival, Terns: await server.newPlayer('Third') };
    for (const [name, { id }] of Object.entries(captains)) {
      const body = { name, group: 1, captainId: id, playerIds: [id] };
      this.share(await leaver.call(teamsApi.add, { params, body }));
    }
    await leaver.call(leaguesApi.makeFixtures, { params });
    for (const tie of (await leaver.call(leaguesApi.ties, { params })).items) {
      const onTie = { params: this.share(tie) };
      const teams = [tie.home.name, tie.away.name].sort().join(' v ');
      if (teams === 'Kites v Terns') {
        await leaver.call(tiesApi.nameReferees, { ...onTie, body: { refereeIds: [leaver.id] } });
      }
      if (teams !== 'Kites v Owls') continue;
      const body = { scheduledAt: server.context.clock.daysFromNow(-1).toISOString() };
      const { rubbers } = await leaver.call(tiesApi.schedule, { ...onTie, body });
      await leaver.call(tiesApi.enterResult, { params: only(rubbers), body: { result: A_WINS } });
      await leaver.call(tiesApi.finalise, onTie);
    }
    return params;
  }

  async videos(youtube: MockYoutube): Promise<void> {
    const { leaver } = this;
    await youtube.connect(leaver);
    await leaver.call(videosApi.upload, {
      file: { name: 'final.mp4', content: 'frames' },
      query: { title: this.text('video title'), consent: true },
    });
    await leaver.call(videosApi.askConsent, { body: { returnTo: 'phone' } });
  }
}
