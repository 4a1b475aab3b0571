-- Up Migration
CREATE TABLE tree PARTITION OF record FOR VALUES IN ('tree');
CREATE TABLE tree_node PARTITION OF record FOR VALUES IN ('treeNode');
CREATE TABLE relation PARTITION OF record FOR VALUES IN ('relation');
CREATE INDEX ON relation ((refs ->> 'toPersonId'), scope_id) WHERE deleted_at IS NULL;

-- Down Migration
DROP TABLE relation, tree_node, tree;
