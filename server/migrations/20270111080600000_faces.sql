-- Up Migration
CREATE TABLE face PARTITION OF record FOR VALUES IN ('face');

-- Down Migration
DROP TABLE face;
