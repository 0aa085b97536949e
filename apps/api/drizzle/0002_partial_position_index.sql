DROP INDEX "synced_row_position";--> statement-breakpoint
CREATE UNIQUE INDEX "synced_row_position" ON "synced_row" USING btree ("user_id","position") WHERE position > 0;