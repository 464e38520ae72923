CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "no_blocking_oneself" CHECK ("blocks"."blocker_id" <> "blocks"."blocked_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"expires_at" timestamp with time zone NOT NULL,
	"tries" integer NOT NULL,
	"window_start" timestamp with time zone NOT NULL,
	"sent_in_window" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"name" text DEFAULT '' NOT NULL,
	"photo_url" text,
	"city" text DEFAULT '' NOT NULL,
	"city_key" text DEFAULT '' NOT NULL,
	"country_code" text DEFAULT 'IN' NOT NULL,
	"time_zone" text DEFAULT 'Asia/Kolkata' NOT NULL,
	"phone" text,
	"lat" double precision,
	"lng" double precision,
	"level" text DEFAULT 'intermediate' NOT NULL,
	"federation_id" text,
	"federation_verified" boolean DEFAULT false NOT NULL,
	"categories" text[] DEFAULT '{}' NOT NULL,
	"under18" boolean DEFAULT false NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"muted_alert_kinds" text[] DEFAULT '{}' NOT NULL,
	"is_coach" boolean DEFAULT false NOT NULL,
	"role" text DEFAULT 'player' NOT NULL,
	"rating" double precision DEFAULT 1500 NOT NULL,
	"recent_matches" integer DEFAULT 0 NOT NULL,
	"oldest_recent_match" date,
	"sample" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"deletion_requested_at" timestamp with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "minors_have_no_location" CHECK (not "users"."under18" or "users"."lat" is null)
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"text" text NOT NULL,
	"link" text,
	"key" text NOT NULL,
	"mentions" uuid[] DEFAULT '{}' NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "alerts_userId_key_unique" UNIQUE("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"requested_at" timestamp with time zone NOT NULL,
	"status" text DEFAULT 'open' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "court_streams" (
	"tournament_id" uuid NOT NULL,
	"court" text NOT NULL,
	"url" text NOT NULL,
	CONSTRAINT "court_streams_tournament_id_court_pk" PRIMARY KEY("tournament_id","court")
);
--> statement-breakpoint
CREATE TABLE "draw_matches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"tournament_id" uuid NOT NULL,
	"category" text NOT NULL,
	"round" integer NOT NULL,
	"rounds" integer NOT NULL,
	"slot" integer NOT NULL,
	"best_of" integer NOT NULL,
	"entry_a_id" uuid,
	"entry_b_id" uuid,
	"bye_a" boolean NOT NULL,
	"bye_b" boolean NOT NULL,
	"court" text,
	"day" date,
	"time" text,
	"status" text NOT NULL,
	"games" jsonb NOT NULL,
	"winner" text,
	"ending" text,
	"server" text,
	"side" text,
	"score_at" timestamp with time zone,
	"scheduled_at" timestamp with time zone,
	"recorded" boolean NOT NULL,
	"match_id" uuid,
	CONSTRAINT "one_match_per_position" UNIQUE("tournament_id","category","round","slot"),
	CONSTRAINT "a_finished_match_has_an_ending" CHECK (("draw_matches"."status" = 'done') = ("draw_matches"."ending" is not null))
);
--> statement-breakpoint
CREATE TABLE "draw_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"tournament_id" uuid NOT NULL,
	"category" text NOT NULL,
	"player_id" uuid,
	"user_id" uuid,
	"seed" integer,
	"club" text,
	"status" text DEFAULT 'entered' NOT NULL,
	CONSTRAINT "one_entry_per_player" UNIQUE("tournament_id","category","player_id"),
	CONSTRAINT "one_entry_per_account" UNIQUE("tournament_id","category","user_id"),
	CONSTRAINT "entry_is_federation_or_local" CHECK ("draw_entries"."player_id" is null or "draw_entries"."user_id" is null)
);
--> statement-breakpoint
CREATE TABLE "tournament_referees" (
	"tournament_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "tournament_referees_tournament_id_user_id_pk" PRIMARY KEY("tournament_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "federation_players" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"federation_id" text,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"sample" boolean DEFAULT false NOT NULL,
	CONSTRAINT "federation_players_federationId_unique" UNIQUE("federation_id")
);
--> statement-breakpoint
CREATE TABLE "federation_ranks" (
	"player_id" uuid NOT NULL,
	"category" text NOT NULL,
	"month" text NOT NULL,
	"rank" integer NOT NULL,
	"points" double precision,
	CONSTRAINT "federation_ranks_player_id_category_month_pk" PRIMARY KEY("player_id","category","month")
);
--> statement-breakpoint
CREATE TABLE "federation_titles" (
	"year" integer NOT NULL,
	"category" text NOT NULL,
	"tournament_key" text NOT NULL,
	"tournament_name" text NOT NULL,
	"player_id" uuid NOT NULL,
	CONSTRAINT "federation_titles_year_category_tournament_key_pk" PRIMARY KEY("year","category","tournament_key")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"user_id" uuid NOT NULL,
	"player_id" uuid NOT NULL,
	CONSTRAINT "follows_user_id_player_id_pk" PRIMARY KEY("user_id","player_id")
);
--> statement-breakpoint
CREATE TABLE "federation_ranking_lists" (
	"category" text NOT NULL,
	"month" text NOT NULL,
	CONSTRAINT "federation_ranking_lists_category_month_pk" PRIMARY KEY("category","month")
);
--> statement-breakpoint
CREATE TABLE "challenges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ladder_id" uuid NOT NULL,
	"challenger_id" uuid NOT NULL,
	"defender_id" uuid NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"deadline" timestamp with time zone NOT NULL,
	"awarded" jsonb,
	CONSTRAINT "no_challenging_oneself" CHECK ("challenges"."challenger_id" <> "challenges"."defender_id")
);
--> statement-breakpoint
CREATE TABLE "ladder_players" (
	"ladder_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"rung" integer NOT NULL,
	CONSTRAINT "ladder_players_ladder_id_user_id_pk" PRIMARY KEY("ladder_id","user_id"),
	CONSTRAINT "ladder_players_ladderId_rung_unique" UNIQUE("ladder_id","rung")
);
--> statement-breakpoint
CREATE TABLE "ladders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	CONSTRAINT "ladders_clubId_unique" UNIQUE("club_id")
);
--> statement-breakpoint
CREATE TABLE "leagues" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"season" text NOT NULL,
	"organiser_id" uuid NOT NULL,
	"group_count" integer NOT NULL,
	"rubbers_per_tie" integer NOT NULL,
	"best_of" integer NOT NULL,
	"time_zone" text NOT NULL,
	"knockout_lines" jsonb,
	"sample" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"fixtures_at" timestamp with time zone,
	"finished" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "league_rubbers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"tie_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"result" jsonb,
	"match_id" uuid,
	CONSTRAINT "league_rubbers_tieId_position_unique" UNIQUE("tie_id","position")
);
--> statement-breakpoint
CREATE TABLE "league_teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"league_id" uuid NOT NULL,
	"name" text NOT NULL,
	"group_number" integer NOT NULL,
	"captain_id" uuid NOT NULL,
	"player_ids" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "league_ties" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"league_id" uuid NOT NULL,
	"stage" text NOT NULL,
	"round" integer NOT NULL,
	"slot" integer NOT NULL,
	"home_team_id" uuid NOT NULL,
	"away_team_id" uuid NOT NULL,
	"scheduled_at" timestamp with time zone,
	"venue_id" uuid,
	"home_line_up" uuid[],
	"away_line_up" uuid[],
	"referee_ids" uuid[] DEFAULT '{}' NOT NULL,
	"finalised_at" timestamp with time zone,
	"awarded_to" text,
	"begun" boolean DEFAULT false NOT NULL,
	"tally" jsonb NOT NULL,
	"winner" text,
	CONSTRAINT "league_ties_leagueId_stage_round_slot_unique" UNIQUE("league_id","stage","round","slot"),
	CONSTRAINT "two_different_teams" CHECK ("league_ties"."home_team_id" <> "league_ties"."away_team_id")
);
--> statement-breakpoint
CREATE TABLE "squore_feeds" (
	"tournament_id" uuid PRIMARY KEY NOT NULL,
	"secret" text NOT NULL,
	CONSTRAINT "squore_feeds_secret_unique" UNIQUE("secret")
);
--> statement-breakpoint
CREATE TABLE "squore_results" (
	"draw_match_id" uuid PRIMARY KEY NOT NULL,
	"result" jsonb NOT NULL,
	"submitted" boolean NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "match_disputes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"match_id" uuid NOT NULL,
	"raised_by" uuid NOT NULL,
	"key" text NOT NULL,
	"reason" text NOT NULL,
	"other_result" jsonb,
	"other_events" jsonb,
	"raised_at" timestamp with time zone NOT NULL,
	"closed_at" timestamp with time zone,
	CONSTRAINT "match_disputes_matchId_key_unique" UNIQUE("match_id","key")
);
--> statement-breakpoint
CREATE TABLE "matches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"source" text NOT NULL,
	"status" text NOT NULL,
	"date" date NOT NULL,
	"player_a_id" uuid,
	"player_b_id" uuid,
	"guest_a" text,
	"guest_b" text,
	"venue_id" uuid,
	"format" jsonb NOT NULL,
	"games" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"winner" text,
	"ending" text,
	"marked" boolean DEFAULT false NOT NULL,
	"first_server" text DEFAULT 'A' NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"server" text,
	"side" text,
	"event_count" integer DEFAULT 0 NOT NULL,
	"fixture_kind" text,
	"fixture_id" uuid,
	"fixture_label" text,
	"fixture_link" text,
	"organiser_id" uuid,
	"repeat_of" uuid,
	"entered_by" uuid,
	"confirm_by" timestamp with time zone,
	"confirmed_at" timestamp with time zone,
	"settled_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"changed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "two_different_players" CHECK ("matches"."player_a_id" <> "matches"."player_b_id"),
	CONSTRAINT "player_a_is_account_or_guest" CHECK (("matches"."player_a_id" is null) <> ("matches"."guest_a" is null)),
	CONSTRAINT "player_b_is_account_or_guest" CHECK (("matches"."player_b_id" is null) <> ("matches"."guest_b" is null)),
	CONSTRAINT "a_result_has_a_winner" CHECK ("matches"."status" in ('live', 'unfinished') or "matches"."winner" is not null)
);
--> statement-breakpoint
CREATE TABLE "media" (
	"url" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "news_feeds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"url" text NOT NULL,
	"title" text,
	"due_at" timestamp with time zone NOT NULL,
	"checked_at" timestamp with time zone,
	"last_error" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "news_feeds_url_unique" UNIQUE("url")
);
--> statement-breakpoint
CREATE TABLE "news_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"feed_id" uuid,
	"title" text NOT NULL,
	"url" text NOT NULL,
	"source" text NOT NULL,
	"region" text NOT NULL,
	"topic" text NOT NULL,
	"published_at" timestamp with time zone NOT NULL,
	"link_key" text NOT NULL,
	"title_key" text NOT NULL,
	"sample" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "milestones" (
	"name" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "open_game_players" (
	"game_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"joined_at" timestamp with time zone NOT NULL,
	CONSTRAINT "open_game_players_game_id_user_id_pk" PRIMARY KEY("game_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "open_games" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"host_id" uuid NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"level" text NOT NULL,
	"spots" integer NOT NULL,
	"cancelled_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "play_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"from_id" uuid NOT NULL,
	"to_id" uuid NOT NULL,
	"note" text NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"resend_at" timestamp with time zone,
	"changed_at" timestamp with time zone NOT NULL,
	"unread_by" uuid,
	CONSTRAINT "no_asking_oneself" CHECK ("play_requests"."from_id" <> "play_requests"."to_id")
);
--> statement-breakpoint
CREATE TABLE "player_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"player_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"details" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"handled_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "request_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigserial NOT NULL,
	"request_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"text" text NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rating_ledger" (
	"position" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "rating_ledger_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"match_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"change" double precision NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"reversed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "rally_events" (
	"match_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"outcome" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"server" text,
	"side" text,
	CONSTRAINT "rally_events_match_id_seq_pk" PRIMARY KEY("match_id","seq")
);
--> statement-breakpoint
CREATE TABLE "support_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"text" text NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "support_threads" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"waiting_since" timestamp with time zone,
	"latest_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tournament_changes" (
	"position" bigserial PRIMARY KEY NOT NULL,
	"tournament_id" uuid NOT NULL,
	"field" text NOT NULL,
	"old_value" text,
	"new_value" text,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tournaments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"external_id" text,
	"source" text NOT NULL,
	"organiser_id" uuid,
	"name" text NOT NULL,
	"city" text,
	"country_code" text,
	"venue" text,
	"categories" text[] NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"entry_open" date,
	"entry_close" date,
	"level" text,
	"fee" text,
	"entry_url" text,
	"disruption" text,
	"draw_out" boolean NOT NULL,
	"entries_open_at" timestamp with time zone,
	"entries_close_at" timestamp with time zone,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"sample" boolean NOT NULL,
	"edits" integer NOT NULL,
	"revision" integer NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "tournament_runs_forwards" CHECK ("tournaments"."start_date" <= "tournaments"."end_date")
);
--> statement-breakpoint
CREATE TABLE "watches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"tournament_id" uuid NOT NULL,
	"armed_at" timestamp with time zone NOT NULL,
	"reminded7" boolean DEFAULT false NOT NULL,
	"reminded3" boolean DEFAULT false NOT NULL,
	"known_milestone" text,
	CONSTRAINT "watches_userId_tournamentId_unique" UNIQUE("user_id","tournament_id")
);
--> statement-breakpoint
CREATE TABLE "clubs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"type" text,
	"city" text,
	"city_key" text,
	"country_code" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"courts" integer,
	"address" text,
	"source" text,
	"licence" text,
	"import_key" text,
	"sample" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "home_clubs" (
	"user_id" uuid NOT NULL,
	"club_id" uuid NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "home_clubs_user_id_position_pk" PRIMARY KEY("user_id","position"),
	CONSTRAINT "home_clubs_clubId_userId_unique" UNIQUE("club_id","user_id"),
	CONSTRAINT "up_to_three_home_clubs" CHECK ("home_clubs"."position" between 0 and 2)
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"image_url" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "videos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"match_id" uuid,
	"title" text NOT NULL,
	"status" text NOT NULL,
	"youtube_id" text,
	"local" boolean DEFAULT false NOT NULL,
	"kept_private" boolean DEFAULT false NOT NULL,
	"failure" text,
	"attempt_id" uuid NOT NULL,
	"sealed_upload_url" text,
	"file_hash" text,
	"created_at" timestamp with time zone NOT NULL,
	"active_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "youtube_accounts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"sealed_refresh_token" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "youtube_consents" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"state_hash" text NOT NULL,
	"code_verifier" text NOT NULL,
	"redirect_uri" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "court_streams" ADD CONSTRAINT "court_streams_tournament_id_tournaments_id_fk" FOREIGN KEY ("tournament_id") REFERENCES "public"."tournaments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "draw_matches" ADD CONSTRAINT "draw_matches_tournament_id_tournaments_id_fk" FOREIGN KEY ("tournament_id") REFERENCES "public"."tournaments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "draw_matches" ADD CONSTRAINT "draw_matches_entry_a_id_draw_entries_id_fk" FOREIGN KEY ("entry_a_id") REFERENCES "public"."draw_entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "draw_matches" ADD CONSTRAINT "draw_matches_entry_b_id_draw_entries_id_fk" FOREIGN KEY ("entry_b_id") REFERENCES "public"."draw_entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "draw_matches" ADD CONSTRAINT "draw_matches_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "draw_entries" ADD CONSTRAINT "draw_entries_tournament_id_tournaments_id_fk" FOREIGN KEY ("tournament_id") REFERENCES "public"."tournaments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "draw_entries" ADD CONSTRAINT "draw_entries_player_id_federation_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."federation_players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "draw_entries" ADD CONSTRAINT "draw_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tournament_referees" ADD CONSTRAINT "tournament_referees_tournament_id_tournaments_id_fk" FOREIGN KEY ("tournament_id") REFERENCES "public"."tournaments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tournament_referees" ADD CONSTRAINT "tournament_referees_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "federation_ranks" ADD CONSTRAINT "federation_ranks_player_id_federation_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."federation_players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "federation_titles" ADD CONSTRAINT "federation_titles_player_id_federation_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."federation_players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_player_id_federation_players_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."federation_players"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenges" ADD CONSTRAINT "challenges_ladder_id_ladders_id_fk" FOREIGN KEY ("ladder_id") REFERENCES "public"."ladders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenges" ADD CONSTRAINT "challenges_challenger_id_users_id_fk" FOREIGN KEY ("challenger_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenges" ADD CONSTRAINT "challenges_defender_id_users_id_fk" FOREIGN KEY ("defender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ladder_players" ADD CONSTRAINT "ladder_players_ladder_id_ladders_id_fk" FOREIGN KEY ("ladder_id") REFERENCES "public"."ladders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ladder_players" ADD CONSTRAINT "ladder_players_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ladders" ADD CONSTRAINT "ladders_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leagues" ADD CONSTRAINT "leagues_organiser_id_users_id_fk" FOREIGN KEY ("organiser_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "league_rubbers" ADD CONSTRAINT "league_rubbers_tie_id_league_ties_id_fk" FOREIGN KEY ("tie_id") REFERENCES "public"."league_ties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "league_rubbers" ADD CONSTRAINT "league_rubbers_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "league_teams" ADD CONSTRAINT "league_teams_league_id_leagues_id_fk" FOREIGN KEY ("league_id") REFERENCES "public"."leagues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "league_teams" ADD CONSTRAINT "league_teams_captain_id_users_id_fk" FOREIGN KEY ("captain_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "league_ties" ADD CONSTRAINT "league_ties_league_id_leagues_id_fk" FOREIGN KEY ("league_id") REFERENCES "public"."leagues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "league_ties" ADD CONSTRAINT "league_ties_home_team_id_league_teams_id_fk" FOREIGN KEY ("home_team_id") REFERENCES "public"."league_teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "league_ties" ADD CONSTRAINT "league_ties_away_team_id_league_teams_id_fk" FOREIGN KEY ("away_team_id") REFERENCES "public"."league_teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "league_ties" ADD CONSTRAINT "league_ties_venue_id_clubs_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."clubs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "squore_feeds" ADD CONSTRAINT "squore_feeds_tournament_id_tournaments_id_fk" FOREIGN KEY ("tournament_id") REFERENCES "public"."tournaments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "squore_results" ADD CONSTRAINT "squore_results_draw_match_id_draw_matches_id_fk" FOREIGN KEY ("draw_match_id") REFERENCES "public"."draw_matches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_disputes" ADD CONSTRAINT "match_disputes_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_disputes" ADD CONSTRAINT "match_disputes_raised_by_users_id_fk" FOREIGN KEY ("raised_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_player_a_id_users_id_fk" FOREIGN KEY ("player_a_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_player_b_id_users_id_fk" FOREIGN KEY ("player_b_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_venue_id_clubs_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."clubs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_organiser_id_users_id_fk" FOREIGN KEY ("organiser_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_repeat_of_matches_id_fk" FOREIGN KEY ("repeat_of") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_entered_by_users_id_fk" FOREIGN KEY ("entered_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_items" ADD CONSTRAINT "news_items_feed_id_news_feeds_id_fk" FOREIGN KEY ("feed_id") REFERENCES "public"."news_feeds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "open_game_players" ADD CONSTRAINT "open_game_players_game_id_open_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."open_games"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "open_game_players" ADD CONSTRAINT "open_game_players_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "open_games" ADD CONSTRAINT "open_games_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "open_games" ADD CONSTRAINT "open_games_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "play_requests" ADD CONSTRAINT "play_requests_from_id_users_id_fk" FOREIGN KEY ("from_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "play_requests" ADD CONSTRAINT "play_requests_to_id_users_id_fk" FOREIGN KEY ("to_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "player_reports" ADD CONSTRAINT "player_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "player_reports" ADD CONSTRAINT "player_reports_player_id_users_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_messages" ADD CONSTRAINT "request_messages_request_id_play_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."play_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_messages" ADD CONSTRAINT "request_messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rating_ledger" ADD CONSTRAINT "rating_ledger_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rating_ledger" ADD CONSTRAINT "rating_ledger_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rally_events" ADD CONSTRAINT "rally_events_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_messages" ADD CONSTRAINT "support_messages_user_id_support_threads_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."support_threads"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_messages" ADD CONSTRAINT "support_messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_threads" ADD CONSTRAINT "support_threads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tournament_changes" ADD CONSTRAINT "tournament_changes_tournament_id_tournaments_id_fk" FOREIGN KEY ("tournament_id") REFERENCES "public"."tournaments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tournaments" ADD CONSTRAINT "tournaments_organiser_id_users_id_fk" FOREIGN KEY ("organiser_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watches" ADD CONSTRAINT "watches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watches" ADD CONSTRAINT "watches_tournament_id_tournaments_id_fk" FOREIGN KEY ("tournament_id") REFERENCES "public"."tournaments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "home_clubs" ADD CONSTRAINT "home_clubs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "home_clubs" ADD CONSTRAINT "home_clubs_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "videos" ADD CONSTRAINT "videos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "videos" ADD CONSTRAINT "videos_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "youtube_accounts" ADD CONSTRAINT "youtube_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "youtube_consents" ADD CONSTRAINT "youtube_consents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_country_code_city_key_rating_id_index" ON "users" USING btree ("country_code","city_key","rating","id");--> statement-breakpoint
CREATE INDEX "users_name_id_index" ON "users" USING btree ("name","id");--> statement-breakpoint
CREATE INDEX "words_of_names" ON "users" USING gin (array_to_tsvector(array_remove(string_to_array(translate(lower("name"), '.-()', '    '), ' '), '')));--> statement-breakpoint
CREATE INDEX "coaches" ON "users" USING btree ("name","id") WHERE "users"."is_coach";--> statement-breakpoint
CREATE INDEX "sample_accounts" ON "users" USING btree ("id") WHERE "users"."sample";--> statement-breakpoint
CREATE INDEX "users_federation_id_index" ON "users" USING btree ("federation_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_verified_account_per_federation_id" ON "users" USING btree ("federation_id") WHERE "users"."federation_verified";--> statement-breakpoint
CREATE INDEX "users_lat_lng_index" ON "users" USING btree ("lat","lng");--> statement-breakpoint
CREATE INDEX "most_active_first" ON "users" USING btree ((-"recent_matches"),"id");--> statement-breakpoint
CREATE INDEX "users_oldest_recent_match_index" ON "users" USING btree ("oldest_recent_match");--> statement-breakpoint
CREATE INDEX "alerts_user_id_position_index" ON "alerts" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "deletion_requests_status_requested_at_index" ON "deletion_requests" USING btree ("status","requested_at");--> statement-breakpoint
CREATE INDEX "draw_matches_entry_a_id_index" ON "draw_matches" USING btree ("entry_a_id");--> statement-breakpoint
CREATE INDEX "draw_matches_entry_b_id_index" ON "draw_matches" USING btree ("entry_b_id");--> statement-breakpoint
CREATE INDEX "draw_matches_match_id_index" ON "draw_matches" USING btree ("match_id");--> statement-breakpoint
CREATE INDEX "draw_entries_player_id_index" ON "draw_entries" USING btree ("player_id");--> statement-breakpoint
CREATE INDEX "draw_entries_user_id_index" ON "draw_entries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "tournament_referees_user_id_index" ON "tournament_referees" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "federation_players_name_key_id_index" ON "federation_players" USING btree ("name_key","id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_player_per_name_without_id" ON "federation_players" USING btree ("name_key") WHERE "federation_players"."federation_id" is null;--> statement-breakpoint
CREATE INDEX "federation_ranks_month_category_rank_index" ON "federation_ranks" USING btree ("month","category","rank");--> statement-breakpoint
CREATE INDEX "federation_titles_player_id_index" ON "federation_titles" USING btree ("player_id");--> statement-breakpoint
CREATE INDEX "follows_player_id_index" ON "follows" USING btree ("player_id");--> statement-breakpoint
CREATE INDEX "challenges_challenger_id_index" ON "challenges" USING btree ("challenger_id");--> statement-breakpoint
CREATE INDEX "challenges_defender_id_index" ON "challenges" USING btree ("defender_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_challenge_made" ON "challenges" USING btree ("ladder_id","challenger_id") WHERE "challenges"."status" = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_challenge_received" ON "challenges" USING btree ("ladder_id","defender_id") WHERE "challenges"."status" = 'open';--> statement-breakpoint
CREATE INDEX "ladder_players_user_id_index" ON "ladder_players" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "leagues_organiser_id_index" ON "leagues" USING btree ("organiser_id");--> statement-breakpoint
CREATE INDEX "league_rubbers_match_id_index" ON "league_rubbers" USING btree ("match_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_team_per_name" ON "league_teams" USING btree ("league_id","name");--> statement-breakpoint
CREATE INDEX "teams_of_player" ON "league_teams" USING gin ("player_ids");--> statement-breakpoint
CREATE INDEX "league_ties_home_team_id_index" ON "league_ties" USING btree ("home_team_id");--> statement-breakpoint
CREATE INDEX "league_ties_away_team_id_index" ON "league_ties" USING btree ("away_team_id");--> statement-breakpoint
CREATE INDEX "ties_to_come" ON "league_ties" USING btree ("scheduled_at") WHERE not "league_ties"."begun";--> statement-breakpoint
CREATE INDEX "ties_of_referee" ON "league_ties" USING gin ("referee_ids");--> statement-breakpoint
CREATE INDEX "match_disputes_raised_by_index" ON "match_disputes" USING btree ("raised_by");--> statement-breakpoint
CREATE INDEX "matches_of_player_a" ON "matches" USING btree ("player_a_id","date");--> statement-breakpoint
CREATE INDEX "matches_of_player_b" ON "matches" USING btree ("player_b_id","date");--> statement-breakpoint
CREATE INDEX "matches_entered_by" ON "matches" USING btree ("entered_by","created_at");--> statement-breakpoint
CREATE INDEX "matches_open" ON "matches" USING btree ("status","changed_at") WHERE "matches"."status" in ('live', 'disputed');--> statement-breakpoint
CREATE UNIQUE INDEX "one_result_per_fixture" ON "matches" USING btree ("fixture_kind","fixture_id") WHERE "matches"."status" in ('pending', 'confirmed', 'disputed');--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "news_items_published_at_id_index" ON "news_items" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "news_items_feed_id_index" ON "news_items" USING btree ("feed_id");--> statement-breakpoint
CREATE INDEX "news_items_link_key_index" ON "news_items" USING hash ("link_key");--> statement-breakpoint
CREATE INDEX "news_items_title_key_index" ON "news_items" USING hash ("title_key");--> statement-breakpoint
CREATE INDEX "open_game_players_user_id_index" ON "open_game_players" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "open_games_club_id_starts_at_index" ON "open_games" USING btree ("club_id","starts_at");--> statement-breakpoint
CREATE INDEX "open_games_host_id_starts_at_index" ON "open_games" USING btree ("host_id","starts_at");--> statement-breakpoint
CREATE INDEX "open_games_starts_at_index" ON "open_games" USING btree ("starts_at");--> statement-breakpoint
CREATE INDEX "play_requests_from_id_to_id_index" ON "play_requests" USING btree ("from_id","to_id");--> statement-breakpoint
CREATE INDEX "play_requests_to_id_changed_at_index" ON "play_requests" USING btree ("to_id","changed_at");--> statement-breakpoint
CREATE INDEX "pending_requests" ON "play_requests" USING btree ("expires_at") WHERE "play_requests"."status" = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "one_standing_request_per_pair" ON "play_requests" USING btree (least("from_id", "to_id"),greatest("from_id", "to_id")) WHERE "play_requests"."status" in ('pending', 'accepted');--> statement-breakpoint
CREATE INDEX "player_reports_created_at_id_index" ON "player_reports" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "request_messages_request_id_position_index" ON "request_messages" USING btree ("request_id","position");--> statement-breakpoint
CREATE UNIQUE INDEX "one_move_per_match" ON "rating_ledger" USING btree ("match_id","user_id") WHERE "rating_ledger"."reversed_at" is null;--> statement-breakpoint
CREATE INDEX "standing_moves" ON "rating_ledger" USING btree ("user_id","position") WHERE "rating_ledger"."reversed_at" is null;--> statement-breakpoint
CREATE INDEX "support_messages_user_id_position_index" ON "support_messages" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "support_messages_sender_id_index" ON "support_messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "support_threads_waiting_since_user_id_index" ON "support_threads" USING btree ("waiting_since","user_id");--> statement-breakpoint
CREATE INDEX "support_threads_latest_at_user_id_index" ON "support_threads" USING btree ("latest_at","user_id");--> statement-breakpoint
CREATE INDEX "tournament_changes_tournament_id_position_index" ON "tournament_changes" USING btree ("tournament_id","position");--> statement-breakpoint
CREATE INDEX "tournaments_revision_id_index" ON "tournaments" USING btree ("revision","id");--> statement-breakpoint
CREATE INDEX "watches_tournament_id_index" ON "watches" USING btree ("tournament_id");--> statement-breakpoint
CREATE INDEX "clubs_city_key_index" ON "clubs" USING btree ("city_key");--> statement-breakpoint
CREATE INDEX "clubs_lat_lng_index" ON "clubs" USING btree ("lat","lng");--> statement-breakpoint
CREATE INDEX "posts_club_id_created_at_id_index" ON "posts" USING btree ("club_id","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_author_id_index" ON "posts" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "videos_owner_id_created_at_index" ON "videos" USING btree ("owner_id","created_at");--> statement-breakpoint
CREATE INDEX "videos_status_active_at_index" ON "videos" USING btree ("status","active_at");--> statement-breakpoint
CREATE INDEX "videos_match_id_index" ON "videos" USING btree ("match_id");