-- Up Migration
CREATE TABLE book PARTITION OF record FOR VALUES IN ('book');

-- Down Migration
DROP TABLE book;
