"""Create the schema"""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "organizations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("tenant_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organizations")),
    )
    op.create_table(
        "rate_limit_windows",
        sa.Column("key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("ends_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("key", "ends_at", name=op.f("pk_rate_limit_windows")),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "users",
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("external_auth_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("display_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "role", sa.Enum("member", "admin", name="userrole", native_enum=False, length=32), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum("active", "removed", name="userstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("memory_enabled", sa.Boolean(), nullable=False),
        sa.Column("timezone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("signature", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_users_org_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(
        op.f("ix_users_external_auth_id"),
        "users",
        ["external_auth_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(op.f("ix_users_org_id"), "users", ["org_id"], unique=False)
    op.create_table(
        "activity_events",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "chat_reply",
                "email_triaged",
                "ai_draft_sent",
                "note_created",
                name="activitytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_activity_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "type", "id", name=op.f("pk_activity_events")),
    )
    op.create_index(
        op.f("ix_activity_events_user_id_type_at"), "activity_events", ["user_id", "type", "at"], unique=False
    )
    op.create_table(
        "activity_totals",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "chat_reply",
                "email_triaged",
                "ai_draft_sent",
                "note_created",
                name="activitytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("event_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_activity_totals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "type", name=op.f("pk_activity_totals")),
    )
    op.create_table(
        "authorization_flows",
        sa.Column("state", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("redirect_url", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("code_challenge", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("request_secrets", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("provider_response", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("code_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_authorization_flows_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("state", name=op.f("pk_authorization_flows")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_authorization_flows_code_hash")),
    )
    op.create_table(
        "calendar_events",
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("subject", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("start", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("end", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("is_all_day", sa.Boolean(), nullable=False),
        sa.Column("is_private", sa.Boolean(), nullable=False),
        sa.Column("location", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("organizer", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("attendees", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("join_url", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_calendar_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_calendar_events")),
    )
    op.create_index(
        op.f("ix_calendar_events_user_id_version"), "calendar_events", ["user_id", "version"], unique=False
    )
    op.create_table(
        "change_counters",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("pruned_deletion_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_change_counters_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_change_counters")),
    )
    op.create_table(
        "conversations",
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("event_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("extraction_due_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("extraction_failure_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_conversations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_conversations")),
    )
    op.create_index(
        op.f("ix_conversations_extraction_due_at"),
        "conversations",
        ["extraction_due_at"],
        unique=False,
        postgresql_where=sa.text("extraction_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_conversations_user_id_version"), "conversations", ["user_id", "version"], unique=False
    )
    op.create_table(
        "daily_usage",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("conversation_count", sa.Integer(), nullable=False),
        sa.Column("user_message_count", sa.Integer(), nullable=False),
        sa.Column("assistant_message_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_daily_usage_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "local_date", name=op.f("pk_daily_usage")),
    )
    op.create_table(
        "deleted_facts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("fingerprint", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deleted_facts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "fingerprint", name=op.f("pk_deleted_facts")),
    )
    op.create_table(
        "deletions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "resource",
            sa.Enum(
                "conversations",
                "drafts",
                "emails",
                "events",
                "mailConnections",
                "memories",
                "messages",
                "notes",
                "profiles",
                "senderRules",
                "threadSummaries",
                name="feedresource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deletions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "version", "resource", "id", name=op.f("pk_deletions")),
    )
    op.create_index(op.f("ix_deletions_deleted_at"), "deletions", ["deleted_at"], unique=False)
    op.create_index(op.f("ix_deletions_user_id_id"), "deletions", ["user_id", "id"], unique=False)
    op.create_table(
        "drafts",
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reply_to_email_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("forward_email_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("to", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("cc", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("bcc", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("subject", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("body_html", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("upload_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("excluded_attachment_ids", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("ai_assisted", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "sending",
                "sent",
                "failed",
                "unconfirmed",
                "held",
                "discarded",
                name="draftstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure",
            sa.Enum(
                "attachment_missing",
                "cloud_link_not_forwarded",
                "mail_not_connected",
                "mailbox_full",
                "not_permitted",
                "original_missing",
                "provider_unavailable",
                "recipient_rejected",
                "rejected",
                "too_large",
                name="sendfailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("attempt", sa.Integer(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("due_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("submitted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("internet_message_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("provider_draft_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_drafts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_drafts")),
    )
    op.create_index(
        "ix_drafts_due", "drafts", ["due_at"], unique=False, postgresql_where=sa.text("due_at IS NOT NULL")
    )
    op.create_index(
        op.f("ix_drafts_user_id_internet_message_id"),
        "drafts",
        ["user_id", "internet_message_id"],
        unique=False,
    )
    op.create_index(op.f("ix_drafts_user_id_version"), "drafts", ["user_id", "version"], unique=False)
    op.create_table(
        "emails",
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("thread_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "folder",
            sa.Enum("inbox", "sentitems", name="mailfolder", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("internet_message_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("references", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("conversation_index", sa.LargeBinary(), nullable=False),
        sa.Column("enumeration_id", sa.Uuid(), nullable=True),
        sa.Column("from_address", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("from_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("to", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("cc", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("bcc", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("reply_to", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("subject", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("preview", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("unique_body_text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("received_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("attachments", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("has_unlisted_attachments", sa.Boolean(), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("is_read_pending", sa.Boolean(), nullable=False),
        sa.Column("handled", sa.Boolean(), nullable=False),
        sa.Column("snoozed_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("follow_up_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("triage_headers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("meeting_message_type", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "triage",
            sa.Enum("needs_action", "fyi", "pending", name="triage", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "triage_source",
            sa.Enum("ai", "user", "rule", name="triagesource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("triage_reason", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("triage_memory_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("due_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("triage_retry_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("triage_failure_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_emails_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_emails")),
    )
    op.create_index(
        "ix_emails_pending",
        "emails",
        ["user_id", "received_at"],
        unique=False,
        postgresql_where=sa.text("triage = 'pending'"),
    )
    op.create_index(
        "ix_emails_read_pending",
        "emails",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("is_read_pending"),
    )
    op.create_index(
        "ix_emails_sender", "emails", ["user_id", sa.literal_column("lower(from_address)")], unique=False
    )
    op.create_index(
        "ix_emails_triage_retry",
        "emails",
        ["triage_retry_at"],
        unique=False,
        postgresql_where=sa.text("triage_retry_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_emails_user_id_follow_up_at"),
        "emails",
        ["user_id", "follow_up_at"],
        unique=False,
        postgresql_where=sa.text("follow_up_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_emails_user_id_internet_message_id"),
        "emails",
        ["user_id", "internet_message_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_emails_user_id_received_at_id"), "emails", ["user_id", "received_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_emails_user_id_snoozed_until"),
        "emails",
        ["user_id", "snoozed_until"],
        unique=False,
        postgresql_where=sa.text("snoozed_until IS NOT NULL"),
    )
    op.create_index(op.f("ix_emails_user_id_thread_id"), "emails", ["user_id", "thread_id"], unique=False)
    op.create_index(
        op.f("ix_emails_user_id_triage_handled_received_at_id"),
        "emails",
        ["user_id", "triage", "handled", "received_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_emails_user_id_version"), "emails", ["user_id", "version"], unique=False)
    op.create_index(
        "ix_emails_with_memories",
        "emails",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("cardinality(triage_memory_ids) > 0"),
    )
    op.create_table(
        "feedback",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("bug", "idea", "other", name="feedbacktype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_feedback_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_feedback")),
    )
    op.create_table(
        "folder_cursors",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "folder",
            sa.Enum("inbox", "sentitems", name="mailfolder", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("link", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("has_more", sa.Boolean(), nullable=False),
        sa.Column("enumeration_id", sa.Uuid(), nullable=True),
        sa.Column("enumerated_since", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("oldest_received_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.Column("deferred_delta_link", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_folder_cursors_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "folder", name=op.f("pk_folder_cursors")),
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "role", sa.Enum("member", "admin", name="userrole", native_enum=False, length=32), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "accepted", "revoked", "expired", name="invitestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("invited_by", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "delivery_status",
            sa.Enum("queued", "sent", "failed", name="deliverystatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("delivery_leased_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("external_invite_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["invited_by"], ["users.id"], name=op.f("fk_invites_invited_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_invites_org_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
    )
    op.create_index(
        op.f("ix_invites_email_org_id"),
        "invites",
        ["email", "org_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(op.f("ix_invites_org_id"), "invites", ["org_id"], unique=False)
    op.create_table(
        "mail_connections",
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "none",
                "connected",
                "expired",
                "error",
                name="mailconnectionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("encrypted_refresh_token", sa.LargeBinary(), nullable=True),
        sa.Column("encrypted_access_tokens", sa.LargeBinary(), nullable=True),
        sa.Column("connected_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("last_sync_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_mail_connections_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_mail_connections")),
    )
    op.create_table(
        "mailbox_syncs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("lease_id", sa.Uuid(), nullable=True),
        sa.Column("is_backfill_lease", sa.Boolean(), nullable=False),
        sa.Column("locked_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("next_sync_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_mailbox_syncs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_mailbox_syncs")),
    )
    op.create_index(op.f("ix_mailbox_syncs_next_sync_at"), "mailbox_syncs", ["next_sync_at"], unique=False)
    op.create_table(
        "memories",
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("fact", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("quotation", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("source_conversation_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memories_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_memories")),
    )
    op.create_index(op.f("ix_memories_user_id_version"), "memories", ["user_id", "version"], unique=False)
    op.create_table(
        "messages",
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("user", "assistant", name="messagerole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("content", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("sending", "sent", "failed", name="messagestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("is_extraction_pending", sa.Boolean(), nullable=False),
        sa.Column("reply_to_id", sa.Uuid(), nullable=True),
        sa.Column("attempt", sa.Integer(), nullable=False),
        sa.Column("lease_expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("is_stopped", sa.Boolean(), nullable=False),
        sa.Column("error_code", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("memory_ids_used", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("activities", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("citations", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("proposals", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_messages")),
    )
    op.create_index(
        op.f("ix_messages_lease_expires_at"),
        "messages",
        ["lease_expires_at"],
        unique=False,
        postgresql_where=sa.text("lease_expires_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_messages_user_id_conversation_id_created_at"),
        "messages",
        ["user_id", "conversation_id", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_messages_user_id_version"), "messages", ["user_id", "version"], unique=False)
    op.create_table(
        "note_save_receipts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("fingerprint", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("note_id", sa.Uuid(), nullable=False),
        sa.Column("saved_version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_note_save_receipts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "fingerprint", name=op.f("pk_note_save_receipts")),
    )
    op.create_index(
        op.f("ix_note_save_receipts_created_at"), "note_save_receipts", ["created_at"], unique=False
    )
    op.create_table(
        "notes",
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=True),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("body_html", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("body_text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("is_conflict_copy", sa.Boolean(), nullable=False),
        sa.Column("content_version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notes_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_notes")),
    )
    op.create_index(
        op.f("ix_notes_search_vector"), "notes", ["search_vector"], unique=False, postgresql_using="gin"
    )
    op.create_index(
        op.f("ix_notes_user_id_conversation_id"), "notes", ["user_id", "conversation_id"], unique=False
    )
    op.create_index(
        op.f("ix_notes_user_id_updated_at_id"), "notes", ["user_id", "updated_at", "id"], unique=False
    )
    op.create_index(op.f("ix_notes_user_id_version"), "notes", ["user_id", "version"], unique=False)
    op.create_table(
        "removed_emails",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("email_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "triage_override",
            sa.Enum("needs_action", "fyi", "pending", name="triage", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("handled", sa.Boolean(), nullable=False),
        sa.Column("snoozed_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("removed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_removed_emails_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "email_id", name=op.f("pk_removed_emails")),
    )
    op.create_index(op.f("ix_removed_emails_removed_at"), "removed_emails", ["removed_at"], unique=False)
    op.create_table(
        "sender_rules",
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("sender_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "triage",
            sa.Enum("needs_action", "fyi", "pending", name="triage", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sender_rules_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_sender_rules")),
    )
    op.create_index(
        op.f("ix_sender_rules_user_id_version"), "sender_rules", ["user_id", "version"], unique=False
    )
    op.create_table(
        "thread_summaries",
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("summary", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("last_email_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_thread_summaries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_thread_summaries")),
    )
    op.create_index(
        op.f("ix_thread_summaries_user_id_version"), "thread_summaries", ["user_id", "version"], unique=False
    )
    op.create_table(
        "triage_leases",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("holder_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_triage_leases_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_triage_leases")),
    )
    op.create_table(
        "uploads",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("content_type", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("size", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_uploads_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_uploads")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_user_sessions")),
    )
    op.create_table(
        "email_bodies",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("email_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("html", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "email_id"],
            ["emails.user_id", "emails.id"],
            name=op.f("fk_email_bodies_user_id_email_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_email_bodies_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "email_id", name=op.f("pk_email_bodies")),
    )
    op.create_table(
        "email_search_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("email_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("received_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("vector", postgresql.TSVECTOR(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "email_id"],
            ["emails.user_id", "emails.id"],
            name=op.f("fk_email_search_entries_user_id_email_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_email_search_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "email_id", name=op.f("pk_email_search_entries")),
    )
    op.create_index(
        op.f("ix_email_search_entries_user_id_received_at_email_id"),
        "email_search_entries",
        ["user_id", "received_at", "email_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_email_search_entries_vector"),
        "email_search_entries",
        ["vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "upload_chunks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("upload_id", sa.Uuid(), nullable=False),
        sa.Column("byte_offset", sa.Integer(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "upload_id"],
            ["uploads.user_id", "uploads.id"],
            name=op.f("fk_upload_chunks_user_id_upload_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "upload_id", "byte_offset", name=op.f("pk_upload_chunks")),
    )


def downgrade() -> None:
    op.drop_table("upload_chunks")
    op.drop_index(
        op.f("ix_email_search_entries_vector"), table_name="email_search_entries", postgresql_using="gin"
    )
    op.drop_index(
        op.f("ix_email_search_entries_user_id_received_at_email_id"), table_name="email_search_entries"
    )
    op.drop_table("email_search_entries")
    op.drop_table("email_bodies")
    op.drop_table("user_sessions")
    op.drop_table("uploads")
    op.drop_table("triage_leases")
    op.drop_index(op.f("ix_thread_summaries_user_id_version"), table_name="thread_summaries")
    op.drop_table("thread_summaries")
    op.drop_index(op.f("ix_sender_rules_user_id_version"), table_name="sender_rules")
    op.drop_table("sender_rules")
    op.drop_index(op.f("ix_removed_emails_removed_at"), table_name="removed_emails")
    op.drop_table("removed_emails")
    op.drop_index(op.f("ix_notes_user_id_version"), table_name="notes")
    op.drop_index(op.f("ix_notes_user_id_updated_at_id"), table_name="notes")
    op.drop_index(op.f("ix_notes_user_id_conversation_id"), table_name="notes")
    op.drop_index(op.f("ix_notes_search_vector"), table_name="notes", postgresql_using="gin")
    op.drop_table("notes")
    op.drop_index(op.f("ix_note_save_receipts_created_at"), table_name="note_save_receipts")
    op.drop_table("note_save_receipts")
    op.drop_index(op.f("ix_messages_user_id_version"), table_name="messages")
    op.drop_index(op.f("ix_messages_user_id_conversation_id_created_at"), table_name="messages")
    op.drop_index(
        op.f("ix_messages_lease_expires_at"),
        table_name="messages",
        postgresql_where=sa.text("lease_expires_at IS NOT NULL"),
    )
    op.drop_table("messages")
    op.drop_index(op.f("ix_memories_user_id_version"), table_name="memories")
    op.drop_table("memories")
    op.drop_index(op.f("ix_mailbox_syncs_next_sync_at"), table_name="mailbox_syncs")
    op.drop_table("mailbox_syncs")
    op.drop_table("mail_connections")
    op.drop_index(op.f("ix_invites_org_id"), table_name="invites")
    op.drop_index(
        op.f("ix_invites_email_org_id"), table_name="invites", postgresql_where=sa.text("status = 'pending'")
    )
    op.drop_table("invites")
    op.drop_table("folder_cursors")
    op.drop_table("feedback")
    op.drop_index(
        "ix_emails_with_memories",
        table_name="emails",
        postgresql_where=sa.text("cardinality(triage_memory_ids) > 0"),
    )
    op.drop_index(op.f("ix_emails_user_id_version"), table_name="emails")
    op.drop_index(op.f("ix_emails_user_id_triage_handled_received_at_id"), table_name="emails")
    op.drop_index(op.f("ix_emails_user_id_thread_id"), table_name="emails")
    op.drop_index(
        op.f("ix_emails_user_id_snoozed_until"),
        table_name="emails",
        postgresql_where=sa.text("snoozed_until IS NOT NULL"),
    )
    op.drop_index(op.f("ix_emails_user_id_received_at_id"), table_name="emails")
    op.drop_index(op.f("ix_emails_user_id_internet_message_id"), table_name="emails")
    op.drop_index(
        op.f("ix_emails_user_id_follow_up_at"),
        table_name="emails",
        postgresql_where=sa.text("follow_up_at IS NOT NULL"),
    )
    op.drop_index(
        "ix_emails_triage_retry", table_name="emails", postgresql_where=sa.text("triage_retry_at IS NOT NULL")
    )
    op.drop_index("ix_emails_sender", table_name="emails")
    op.drop_index("ix_emails_read_pending", table_name="emails", postgresql_where=sa.text("is_read_pending"))
    op.drop_index("ix_emails_pending", table_name="emails", postgresql_where=sa.text("triage = 'pending'"))
    op.drop_table("emails")
    op.drop_index(op.f("ix_drafts_user_id_version"), table_name="drafts")
    op.drop_index(op.f("ix_drafts_user_id_internet_message_id"), table_name="drafts")
    op.drop_index("ix_drafts_due", table_name="drafts", postgresql_where=sa.text("due_at IS NOT NULL"))
    op.drop_table("drafts")
    op.drop_index(op.f("ix_deletions_user_id_id"), table_name="deletions")
    op.drop_index(op.f("ix_deletions_deleted_at"), table_name="deletions")
    op.drop_table("deletions")
    op.drop_table("deleted_facts")
    op.drop_table("daily_usage")
    op.drop_index(op.f("ix_conversations_user_id_version"), table_name="conversations")
    op.drop_index(
        op.f("ix_conversations_extraction_due_at"),
        table_name="conversations",
        postgresql_where=sa.text("extraction_due_at IS NOT NULL"),
    )
    op.drop_table("conversations")
    op.drop_table("change_counters")
    op.drop_index(op.f("ix_calendar_events_user_id_version"), table_name="calendar_events")
    op.drop_table("calendar_events")
    op.drop_table("authorization_flows")
    op.drop_table("activity_totals")
    op.drop_index(op.f("ix_activity_events_user_id_type_at"), table_name="activity_events")
    op.drop_table("activity_events")
    op.drop_index(op.f("ix_users_org_id"), table_name="users")
    op.drop_index(
        op.f("ix_users_external_auth_id"), table_name="users", postgresql_where=sa.text("status = 'active'")
    )
    op.drop_table("users")
    op.drop_table("rate_limit_windows")
    op.drop_table("organizations")
