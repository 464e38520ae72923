DROP INDEX "users_lat_lng_index";--> statement-breakpoint
DROP INDEX "most_active_first";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "first_club_id" uuid;--> statement-breakpoint
UPDATE "users" SET "first_club_id" = "home_clubs"."club_id" FROM "home_clubs" WHERE "home_clubs"."user_id" = "users"."id" AND "home_clubs"."position" = 0;--> statement-breakpoint
CREATE INDEX "users_lat_lng_first_club_id_index" ON "users" USING btree ("lat","lng","first_club_id");--> statement-breakpoint
CREATE INDEX "users_country_code_city_key_lat_first_club_id_index" ON "users" USING btree ("country_code","city_key","lat","first_club_id");--> statement-breakpoint
CREATE INDEX "users_first_club_id_index" ON "users" USING btree ("first_club_id");--> statement-breakpoint
CREATE INDEX "most_active_with_no_club" ON "users" USING btree ((-"recent_matches"),"id") WHERE "users"."first_club_id" is null;
