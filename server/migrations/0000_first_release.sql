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
CREATE TABLE "media" (
	"url" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "milestones" (
	"name" text PRIMARY KEY NOT NULL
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
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tournament_changes" ADD CONSTRAINT "tournament_changes_tournament_id_tournaments_id_fk" FOREIGN KEY ("tournament_id") REFERENCES "public"."tournaments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tournaments" ADD CONSTRAINT "tournaments_organiser_id_users_id_fk" FOREIGN KEY ("organiser_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watches" ADD CONSTRAINT "watches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watches" ADD CONSTRAINT "watches_tournament_id_tournaments_id_fk" FOREIGN KEY ("tournament_id") REFERENCES "public"."tournaments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "home_clubs" ADD CONSTRAINT "home_clubs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "home_clubs" ADD CONSTRAINT "home_clubs_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_country_code_city_key_rating_id_index" ON "users" USING btree ("country_code","city_key","rating","id");--> statement-breakpoint
CREATE INDEX "users_name_id_index" ON "users" USING btree ("name","id");--> statement-breakpoint
CREATE INDEX "users_federation_id_index" ON "users" USING btree ("federation_id");--> statement-breakpoint
CREATE INDEX "users_lat_lng_index" ON "users" USING btree ("lat","lng");--> statement-breakpoint
CREATE INDEX "alerts_user_id_position_index" ON "alerts" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "tournament_changes_tournament_id_position_index" ON "tournament_changes" USING btree ("tournament_id","position");--> statement-breakpoint
CREATE INDEX "tournaments_revision_index" ON "tournaments" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "watches_tournament_id_index" ON "watches" USING btree ("tournament_id");--> statement-breakpoint
CREATE INDEX "clubs_city_key_name_id_index" ON "clubs" USING btree ("city_key","name","id");--> statement-breakpoint
CREATE INDEX "clubs_name_id_index" ON "clubs" USING btree ("name","id");