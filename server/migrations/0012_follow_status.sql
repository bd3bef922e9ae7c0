-- With the status in the key's index, neither a visibility check nor a feed reads the table.
ALTER TABLE follows DROP CONSTRAINT follows_pkey, ADD PRIMARY KEY (follower_id, followee_id) INCLUDE (status);
