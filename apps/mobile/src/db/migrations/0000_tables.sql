CREATE TABLE `Block` (
	`id` text PRIMARY KEY NOT NULL,
	`programId` text NOT NULL,
	`name` text NOT NULL,
	`order` real NOT NULL,
	`type` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `Block_program` ON `Block` (`programId`,`order`);--> statement-breakpoint
CREATE TABLE `Exercise` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`category` text NOT NULL,
	`isMain` integer NOT NULL,
	`barKind` text,
	`maxExerciseId` text,
	`aliases` text NOT NULL,
	`pinnedNote` text NOT NULL,
	`restSeconds` integer,
	`isArchived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `GymProfile` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`bars` text NOT NULL,
	`plates` text NOT NULL,
	`collarWeight` real NOT NULL,
	`barByExercise` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `LocalValue` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `LoggedSet` (
	`id` text PRIMARY KEY NOT NULL,
	`sessionId` text NOT NULL,
	`exerciseId` text NOT NULL,
	`plannedSetId` text,
	`slot` real NOT NULL,
	`order` real NOT NULL,
	`weight` real,
	`reps` integer,
	`rpe` real,
	`rir` real,
	`e1rm` real,
	`status` text NOT NULL,
	`completedAt` text,
	`isWarmup` integer NOT NULL,
	`isWeightTyped` integer NOT NULL,
	`note` text NOT NULL,
	`target` text
);
--> statement-breakpoint
CREATE INDEX `LoggedSet_session` ON `LoggedSet` (`sessionId`,`slot`,`order`);--> statement-breakpoint
CREATE INDEX `LoggedSet_exercise` ON `LoggedSet` (`exerciseId`,`completedAt`);--> statement-breakpoint
CREATE TABLE `PersonalRecord` (
	`setId` text NOT NULL,
	`kind` text NOT NULL,
	`exerciseId` text NOT NULL,
	`reps` integer,
	`weight` real NOT NULL,
	`achievedAt` text NOT NULL,
	`previous` real,
	PRIMARY KEY(`setId`, `kind`)
);
--> statement-breakpoint
CREATE INDEX `PersonalRecord_exercise` ON `PersonalRecord` (`exerciseId`,`achievedAt`);--> statement-breakpoint
CREATE TABLE `PlannedSession` (
	`id` text PRIMARY KEY NOT NULL,
	`blockId` text NOT NULL,
	`week` integer NOT NULL,
	`day` integer NOT NULL,
	`scheduledDate` text,
	`name` text NOT NULL,
	`note` text NOT NULL,
	`isSkipped` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `PlannedSession_block` ON `PlannedSession` (`blockId`,`week`,`day`);--> statement-breakpoint
CREATE TABLE `PlannedSet` (
	`id` text PRIMARY KEY NOT NULL,
	`plannedSessionId` text NOT NULL,
	`exerciseId` text NOT NULL,
	`slot` real NOT NULL,
	`order` real NOT NULL,
	`reps` integer,
	`repsMax` integer,
	`isAmrap` integer NOT NULL,
	`targetPercent` real,
	`targetRpe` real,
	`targetLoad` real,
	`stepOffset` integer NOT NULL,
	`backoffPercent` real,
	`note` text NOT NULL,
	`maxExerciseId` text,
	`isWarmup` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `PlannedSet_session` ON `PlannedSet` (`plannedSessionId`,`slot`,`order`);--> statement-breakpoint
CREATE TABLE `Program` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`source` text NOT NULL,
	`templateKey` text,
	`status` text NOT NULL,
	`startDate` text,
	`trainingMaxes` text NOT NULL,
	`maxKind` text NOT NULL,
	`loadSource` text NOT NULL,
	`trainingDays` text NOT NULL,
	`note` text NOT NULL,
	`createdAt` text,
	`activatedAt` text
);
--> statement-breakpoint
CREATE TABLE `RowVersion` (
	`entity` text NOT NULL,
	`rowId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`unsent` integer NOT NULL,
	PRIMARY KEY(`entity`, `rowId`)
);
--> statement-breakpoint
CREATE INDEX `RowVersion_unsent` ON `RowVersion` (`updatedAt`) WHERE unsent = 1;--> statement-breakpoint
CREATE TABLE `SavedMeet` (
	`id` text PRIMARY KEY NOT NULL,
	`meetId` text NOT NULL,
	`savedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `Session` (
	`id` text PRIMARY KEY NOT NULL,
	`plannedSessionId` text,
	`startedAt` text NOT NULL,
	`endedAt` text,
	`localDate` text,
	`state` text NOT NULL,
	`gymId` text,
	`name` text NOT NULL,
	`note` text NOT NULL,
	`programName` text NOT NULL,
	`blockId` text,
	`blockName` text NOT NULL,
	`programWeek` integer
);
--> statement-breakpoint
CREATE INDEX `Session_state` ON `Session` (`state`,`startedAt`);--> statement-breakpoint
CREATE INDEX `Session_planned` ON `Session` (`plannedSessionId`,`state`);--> statement-breakpoint
CREATE TABLE `StaleRecord` (
	`exerciseId` text PRIMARY KEY NOT NULL,
	`since` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `User` (
	`id` text PRIMARY KEY NOT NULL,
	`unit` text NOT NULL,
	`defaultGymId` text,
	`restSeconds` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `Video` (
	`id` text PRIMARY KEY NOT NULL,
	`setId` text NOT NULL,
	`localUri` text NOT NULL,
	`remoteKey` text,
	`durationSec` real NOT NULL,
	`thumbnailKey` text,
	`uploadState` text NOT NULL,
	`shareToken` text,
	`createdAt` text NOT NULL,
	`sizeBytes` integer NOT NULL,
	`mime` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `Video_set` ON `Video` (`setId`);--> statement-breakpoint
CREATE INDEX `Video_upload` ON `Video` (`uploadState`);--> statement-breakpoint
CREATE INDEX `Video_created` ON `Video` (`createdAt`);