-- A vessel's rows are scattered over the table, one page for each day. With tonnes in the key's
-- index, a year is read from a few index pages. drizzle-kit cannot express INCLUDE.
ALTER TABLE fuel_consumptions
  DROP CONSTRAINT fuel_consumptions_pkey,
  ADD PRIMARY KEY (company_id, vessel_id, report_time, fuel_type, consumer) INCLUDE (tonnes);
--> statement-breakpoint
ALTER TABLE remaining_on_board
  DROP CONSTRAINT remaining_on_board_pkey,
  ADD PRIMARY KEY (company_id, vessel_id, report_time, fuel_type) INCLUDE (tonnes);
