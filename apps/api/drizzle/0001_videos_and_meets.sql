CREATE TABLE "meet_entry" (
	"meet_id" text NOT NULL,
	"line" integer NOT NULL,
	"lifter_name" text NOT NULL,
	"sex" text NOT NULL,
	"event" text NOT NULL,
	"equipment" text NOT NULL,
	"division" text NOT NULL,
	"weight_class" text NOT NULL,
	"bodyweight" double precision,
	"squat1" double precision,
	"squat2" double precision,
	"squat3" double precision,
	"squat_best" double precision,
	"bench1" double precision,
	"bench2" double precision,
	"bench3" double precision,
	"bench_best" double precision,
	"deadlift1" double precision,
	"deadlift2" double precision,
	"deadlift3" double precision,
	"deadlift_best" double precision,
	"total" double precision,
	"place" text NOT NULL,
	CONSTRAINT "meet_entry_meet_id_line_pk" PRIMARY KEY("meet_id","line")
);
--> statement-breakpoint
CREATE TABLE "meet" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"federation" text NOT NULL,
	"date" date NOT NULL,
	"country" text NOT NULL,
	"state" text NOT NULL,
	"town" text NOT NULL,
	"status" text NOT NULL,
	"words" "tsvector" NOT NULL,
	"load_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clip" (
	"user_id" text NOT NULL,
	"id" text NOT NULL,
	"set_id" text NOT NULL,
	"duration_sec" double precision NOT NULL,
	"size_bytes" bigint NOT NULL,
	"mime" text NOT NULL,
	"media_name" text NOT NULL,
	"share_token" text,
	"play_token" text,
	"play_until" timestamp with time zone,
	"is_deleted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "clip_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "clip_shareToken_unique" UNIQUE("share_token"),
	CONSTRAINT "clip_playToken_unique" UNIQUE("play_token")
);
--> statement-breakpoint
ALTER TABLE "clip" ADD CONSTRAINT "clip_user_id_auth_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."auth_user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "meet_by_date" ON "meet" USING btree ("status","date","id");--> statement-breakpoint
CREATE INDEX "meet_by_federation" ON "meet" USING btree (lower("federation"),"status","date","id");--> statement-breakpoint
CREATE INDEX "meet_by_word" ON "meet" USING gin ("words");