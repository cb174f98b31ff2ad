-- Up Migration

-- The owner's rank on the weekly distance board of the ride's city when the ride was verified, with and without it.
ALTER TABLE rides ADD COLUMN reached_rank integer, ADD COLUMN previous_rank integer;
