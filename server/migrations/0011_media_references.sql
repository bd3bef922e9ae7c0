-- A column that attaches media needs a line in this view and a trigger below.
CREATE VIEW media_references (media_id) AS
    SELECT media_id FROM entry_media
    UNION ALL SELECT media_id FROM messages
    UNION ALL SELECT avatar_media_id FROM users
    UNION ALL SELECT cover_media_id FROM communities
    UNION ALL SELECT media_id FROM report_media;

-- Queues the job that deletes media unless something else refers to it. A trigger also sees
-- cascaded deletions, which the server's own code would miss. Its argument is the column's name.
CREATE FUNCTION release_media() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM add_pending_jobs('media:delete-unattached', ARRAY[(to_jsonb(OLD) ->> TG_ARGV[0])::uuid]);
    RETURN NULL;
END
$$;

CREATE TRIGGER release_media AFTER DELETE OR UPDATE OF media_id ON entry_media
    FOR EACH ROW EXECUTE FUNCTION release_media('media_id');

CREATE TRIGGER release_media AFTER DELETE OR UPDATE OF media_id ON messages
    FOR EACH ROW WHEN (OLD.media_id IS NOT NULL) EXECUTE FUNCTION release_media('media_id');

CREATE TRIGGER release_media AFTER DELETE OR UPDATE OF avatar_media_id ON users
    FOR EACH ROW WHEN (OLD.avatar_media_id IS NOT NULL) EXECUTE FUNCTION release_media('avatar_media_id');

CREATE TRIGGER release_media AFTER DELETE OR UPDATE OF cover_media_id ON communities
    FOR EACH ROW WHEN (OLD.cover_media_id IS NOT NULL) EXECUTE FUNCTION release_media('cover_media_id');

CREATE TRIGGER release_media AFTER DELETE ON report_media
    FOR EACH ROW EXECUTE FUNCTION release_media('media_id');
