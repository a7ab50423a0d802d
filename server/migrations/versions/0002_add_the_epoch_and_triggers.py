"""Add the first epoch, the first content revision and the notification triggers."""

from alembic import op

revision = "0002"
down_revision = "0001"

CONTENT_TABLES = ("coach_scripts", "content_items", "recommendation_rules")


def upgrade() -> None:
    for table in ("database_epoch", "content_revision"):
        op.execute(f"INSERT INTO {table} (value) VALUES (gen_random_uuid())")

    # SECURITY DEFINER, so that an editor's role needs privileges only on the content tables.
    op.execute("""
        CREATE FUNCTION notify_content_change() RETURNS trigger
        LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
        BEGIN
            UPDATE content_revision SET value = gen_random_uuid();
            NOTIFY content;
            RETURN NULL;
        END $$
    """)
    for table in CONTENT_TABLES:
        op.execute(f"""
            CREATE TRIGGER notify_content_change
            AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON {table}
            FOR EACH STATEMENT EXECUTE FUNCTION notify_content_change()
        """)

    op.execute("""
        CREATE FUNCTION notify_record_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            PERFORM pg_notify('records', CAST(NEW.id AS text));
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER notify_record_change AFTER UPDATE OF latest_stamp ON users
        FOR EACH ROW EXECUTE FUNCTION notify_record_change()
    """)

    # Deleting an account cascades to its sign-ins, so this trigger covers it too.
    op.execute("""
        CREATE FUNCTION notify_revocation() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            PERFORM pg_notify('revocation', CAST(OLD.user_id AS text));
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER notify_revocation AFTER DELETE ON sign_ins
        FOR EACH ROW EXECUTE FUNCTION notify_revocation()
    """)


def downgrade() -> None:
    op.execute(
        "DROP FUNCTION notify_content_change, notify_record_change, notify_revocation CASCADE"
    )
    op.execute("TRUNCATE database_epoch, content_revision")
