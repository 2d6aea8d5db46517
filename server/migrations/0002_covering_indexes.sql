-- A vessel's rows are scattered over a table, one page for each day. With the quantities in the
-- indexes, a year is read from a few index pages. drizzle-kit cannot express INCLUDE.
ALTER TABLE fuel_consumptions
  DROP CONSTRAINT fuel_consumptions_pkey,
  ADD PRIMARY KEY (company_id, vessel_id, report_time, fuel_type, consumer) INCLUDE (tonnes);
--> statement-breakpoint
ALTER TABLE remaining_on_board
  DROP CONSTRAINT remaining_on_board_pkey,
  ADD PRIMARY KEY (company_id, vessel_id, report_time, fuel_type) INCLUDE (tonnes);
--> statement-breakpoint
-- Remarks can be longer than an index entry, and no calculation reads them.
CREATE INDEX noon_reports_log_index ON noon_reports (company_id, vessel_id, report_time)
  INCLUDE (id, voyage_id, status, latitude, longitude, distance_nm, hours_steamed, cargo_tonnes,
    shore_power_kwh, photo_ids);
--> statement-breakpoint
-- Only vacuumed rows are read from the index alone. By default, vacuum would wait until a table has
-- grown by a fifth, which can take a year.
ALTER TABLE noon_reports SET (autovacuum_vacuum_insert_scale_factor = 0);
--> statement-breakpoint
ALTER TABLE fuel_consumptions SET (autovacuum_vacuum_insert_scale_factor = 0);
--> statement-breakpoint
ALTER TABLE remaining_on_board SET (autovacuum_vacuum_insert_scale_factor = 0);
