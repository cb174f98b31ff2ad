-- Up Migration

-- When the rider last edited each field, in epoch milliseconds, as in {"title": 1780300800000}. Null before any edit.
ALTER TABLE rides ADD COLUMN field_edit_times jsonb;
