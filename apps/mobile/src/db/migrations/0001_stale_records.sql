-- Any change to a done set, local or synced, outdates its exercise's records from that set on.
CREATE TRIGGER `LoggedSet_inserted` AFTER INSERT ON `LoggedSet` WHEN new.status = 'done' BEGIN
	INSERT INTO `StaleRecord` VALUES (new.exerciseId, coalesce(new.completedAt, ''))
		ON CONFLICT DO UPDATE SET since = min(since, excluded.since);
END;
--> statement-breakpoint
CREATE TRIGGER `LoggedSet_updated` AFTER UPDATE ON `LoggedSet` BEGIN
	INSERT INTO `StaleRecord` SELECT old.exerciseId, coalesce(old.completedAt, '') WHERE old.status = 'done'
		ON CONFLICT DO UPDATE SET since = min(since, excluded.since);
	INSERT INTO `StaleRecord` SELECT new.exerciseId, coalesce(new.completedAt, '') WHERE new.status = 'done'
		ON CONFLICT DO UPDATE SET since = min(since, excluded.since);
END;
--> statement-breakpoint
CREATE TRIGGER `LoggedSet_deleted` AFTER DELETE ON `LoggedSet` WHEN old.status = 'done' BEGIN
	INSERT INTO `StaleRecord` VALUES (old.exerciseId, coalesce(old.completedAt, ''))
		ON CONFLICT DO UPDATE SET since = min(since, excluded.since);
END;
--> statement-breakpoint
-- A set counts only while its workout exists, and sync can bring either first.
CREATE TRIGGER `Session_inserted` AFTER INSERT ON `Session` BEGIN
	INSERT INTO `StaleRecord` SELECT exerciseId, coalesce(completedAt, '') FROM `LoggedSet`
		WHERE sessionId = new.id AND status = 'done'
		ON CONFLICT DO UPDATE SET since = min(since, excluded.since);
END;
--> statement-breakpoint
CREATE TRIGGER `Session_updated` AFTER UPDATE ON `Session`
WHEN (old.state = 'discarded') != (new.state = 'discarded') OR old.startedAt != new.startedAt BEGIN
	INSERT INTO `StaleRecord` SELECT exerciseId, coalesce(completedAt, '') FROM `LoggedSet`
		WHERE sessionId = new.id AND status = 'done'
		ON CONFLICT DO UPDATE SET since = min(since, excluded.since);
END;
--> statement-breakpoint
CREATE TRIGGER `Session_deleted` AFTER DELETE ON `Session` BEGIN
	INSERT INTO `StaleRecord` SELECT exerciseId, coalesce(completedAt, '') FROM `LoggedSet`
		WHERE sessionId = old.id AND status = 'done'
		ON CONFLICT DO UPDATE SET since = min(since, excluded.since);
END;
