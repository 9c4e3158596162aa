"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("code", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("active", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column(
            "digital_tickets_enabled", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("api_key_hash", sa.LargeBinary(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.CheckConstraint("code = upper(code)", name=op.f("ck_companies_code_is_upper_case")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
        sa.UniqueConstraint("api_key_hash", name=op.f("uq_companies_api_key_hash")),
        sa.UniqueConstraint("code", name=op.f("uq_companies_code")),
    )
    op.create_table(
        "job_runs",
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_job_runs")),
    )
    op.create_table(
        "outbox_mails",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("recipient", sa.String(), nullable=False),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default=sa.text("0"), nullable=False),
        sa.Column(
            "next_attempt_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_mails")),
    )
    op.create_index(
        op.f("ix_outbox_mails_next_attempt_at"), "outbox_mails", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "throttles",
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_throttles")),
    )
    op.create_table(
        "digital_flag_changes",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_digital_flag_changes_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "changed_at", name=op.f("pk_digital_flag_changes")),
    )
    op.create_table(
        "drivers",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("username", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("display_name", sa.String(), nullable=False),
        sa.Column("truck_number", sa.String(), nullable=True),
        sa.Column("password_hash", sa.String(), nullable=False),
        sa.Column("active", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("language", sa.String(), nullable=True),
        sa.Column("sync_version", sa.BigInteger(), server_default=sa.text("0"), nullable=False),
        sa.Column(
            "sync_epoch", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("digest_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.CheckConstraint("language IN ('en', 'es')", name=op.f("ck_drivers_language")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_drivers_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drivers")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_drivers_company_id_id")),
    )
    op.create_index(
        op.f("ix_drivers_company_id_created_at_id"),
        "drivers",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_drivers_email",
        "drivers",
        ["company_id", sa.literal_column("lower(email)")],
        unique=True,
    )
    op.create_index(
        "uq_drivers_username",
        "drivers",
        ["company_id", sa.literal_column("lower(username)")],
        unique=True,
    )
    op.create_table(
        "loads",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("load_number", sa.String(), nullable=False),
        sa.Column("job_name", sa.String(), nullable=False),
        sa.Column("material", sa.String(), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=10, scale=4), nullable=False),
        sa.Column("unit", sa.String(), nullable=False),
        sa.Column("pickup_name", sa.String(), nullable=False),
        sa.Column("pickup_address", sa.String(), nullable=False),
        sa.Column("pickup_lat", sa.Float(), nullable=True),
        sa.Column("pickup_lng", sa.Float(), nullable=True),
        sa.Column("delivery_name", sa.String(), nullable=False),
        sa.Column("delivery_address", sa.String(), nullable=False),
        sa.Column("delivery_lat", sa.Float(), nullable=True),
        sa.Column("delivery_lng", sa.Float(), nullable=True),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dispatch_note", sa.String(), nullable=True),
        sa.Column("contact_note", sa.String(), nullable=True),
        sa.Column("contact_phone", sa.String(), nullable=True),
        sa.Column("truck_number", sa.String(), nullable=True),
        sa.Column("status", sa.String(), nullable=False),
        sa.Column("cancel_reason", sa.String(), nullable=True),
        sa.Column("loaded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "status <> 'delivered' OR delivered_at IS NOT NULL", name=op.f("ck_loads_delivered_at")
        ),
        sa.CheckConstraint(
            "status IN ('assigned', 'loaded', 'delivered', 'cancelled')",
            name=op.f("ck_loads_status"),
        ),
        sa.CheckConstraint("unit IN ('ton', 'yd3', 'load')", name=op.f("ck_loads_unit")),
        sa.CheckConstraint(
            "(delivery_lat IS NULL) = (delivery_lng IS NULL)", name=op.f("ck_loads_delivery")
        ),
        sa.CheckConstraint(
            "(pickup_lat IS NULL) = (pickup_lng IS NULL)", name=op.f("ck_loads_pickup")
        ),
        sa.CheckConstraint("quantity > 0", name=op.f("ck_loads_quantity")),
        sa.ForeignKeyConstraint(
            ["company_id", "driver_id"],
            ["drivers.company_id", "drivers.id"],
            name=op.f("fk_loads_company_id_driver_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_loads")),
    )
    op.create_index(
        op.f("ix_loads_company_id_scheduled_at_id"),
        "loads",
        ["company_id", "scheduled_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_loads_company_id_status_scheduled_at_id"),
        "loads",
        ["company_id", "status", "scheduled_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_loads_driver_id_scheduled_at_id"),
        "loads",
        ["driver_id", "scheduled_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_loads_driver_id_status_delivered_at"),
        "loads",
        ["driver_id", "status", "delivered_at"],
        unique=False,
    )
    op.create_index(
        "uq_loads_load_number",
        "loads",
        ["company_id", sa.literal_column("lower(load_number)")],
        unique=True,
    )
    op.create_table(
        "reset_codes",
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["drivers.id"], name=op.f("fk_reset_codes_driver_id")
        ),
        sa.PrimaryKeyConstraint("driver_id", name=op.f("pk_reset_codes")),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("push_token", sa.String(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["driver_id"], ["drivers.id"], name=op.f("fk_sessions_driver_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_driver_id"), "sessions", ["driver_id"], unique=False)
    op.create_index(op.f("ix_sessions_expires_at"), "sessions", ["expires_at"], unique=False)
    op.create_table(
        "load_assignments",
        sa.Column("load_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["drivers.id"], name=op.f("fk_load_assignments_driver_id")
        ),
        sa.ForeignKeyConstraint(
            ["load_id"], ["loads.id"], name=op.f("fk_load_assignments_load_id")
        ),
        sa.PrimaryKeyConstraint("load_id", "driver_id", name=op.f("pk_load_assignments")),
    )
    op.create_index(
        op.f("ix_load_assignments_driver_id_sync_version"),
        "load_assignments",
        ["driver_id", "sync_version"],
        unique=False,
    )
    op.create_table(
        "tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("kind", sa.String(), nullable=False),
        sa.Column("load_id", sa.Uuid(), nullable=True),
        sa.Column("load_number", sa.String(), nullable=True),
        sa.Column("ticket_number", sa.String(), nullable=False),
        sa.Column("gross_tons", sa.Numeric(precision=7, scale=4), nullable=True),
        sa.Column("tare_tons", sa.Numeric(precision=7, scale=4), nullable=True),
        sa.Column("net_tons", sa.Numeric(precision=7, scale=4), nullable=True),
        sa.Column("material", sa.String(), nullable=True),
        sa.Column("pickup_text", sa.String(), nullable=True),
        sa.Column("delivery_text", sa.String(), nullable=True),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("digital", sa.Boolean(), nullable=False),
        sa.Column("signature_name", sa.String(), nullable=True),
        sa.Column("truck_number", sa.String(), nullable=True),
        sa.Column("photo_keys", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("missing_photo_keys", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("corrects_ticket_id", sa.Uuid(), nullable=True),
        sa.Column("corrected_by_ticket_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.String(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reject_reason", sa.String(), nullable=True),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column("sync_version", sa.BigInteger(), nullable=True),
        sa.CheckConstraint(
            "(status = 'rejected') = (reject_reason IS NOT NULL)", name=op.f("ck_tickets_rejection")
        ),
        sa.CheckConstraint(
            "CASE WHEN status = 'uploading' THEN submitted_at IS NULL ELSE submitted_at IS NOT NULL AND sync_version IS NOT NULL AND cardinality(missing_photo_keys) = 0 END",
            name=op.f("ck_tickets_completion"),
        ),
        sa.CheckConstraint(
            "kind = CASE WHEN load_id IS NULL THEN 'unscheduled' ELSE 'scheduled' END",
            name=op.f("ck_tickets_kind"),
        ),
        sa.CheckConstraint(
            "status IN ('uploading', 'submitted', 'approved', 'rejected')",
            name=op.f("ck_tickets_status"),
        ),
        sa.CheckConstraint(
            "ticket_number ~ '^[A-Za-z0-9-]{1,30}$'", name=op.f("ck_tickets_ticket_number")
        ),
        sa.CheckConstraint(
            "CASE WHEN digital THEN signature_name IS NOT NULL ELSE cardinality(photo_keys) > 0 END",
            name=op.f("ck_tickets_evidence"),
        ),
        sa.CheckConstraint(
            "cardinality(photo_keys) <= 5 AND missing_photo_keys <@ photo_keys",
            name=op.f("ck_tickets_photo_keys"),
        ),
        sa.CheckConstraint(
            "least(gross_tons, tare_tons, net_tons) >= 0", name=op.f("ck_tickets_weights")
        ),
        sa.CheckConstraint("net_tons = gross_tons - tare_tons", name=op.f("ck_tickets_net_tons")),
        sa.CheckConstraint("revision >= 1", name=op.f("ck_tickets_revision")),
        sa.ForeignKeyConstraint(
            ["company_id", "driver_id"],
            ["drivers.company_id", "drivers.id"],
            name=op.f("fk_tickets_company_id_driver_id"),
        ),
        sa.ForeignKeyConstraint(
            ["corrected_by_ticket_id"],
            ["tickets.id"],
            name=op.f("fk_tickets_corrected_by_ticket_id"),
        ),
        sa.ForeignKeyConstraint(
            ["corrects_ticket_id"], ["tickets.id"], name=op.f("fk_tickets_corrects_ticket_id")
        ),
        sa.ForeignKeyConstraint(
            ["load_id", "driver_id"],
            ["load_assignments.load_id", "load_assignments.driver_id"],
            name=op.f("fk_tickets_load_id_driver_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tickets")),
    )
    op.create_index(
        op.f("ix_tickets_company_id_captured_at_id"),
        "tickets",
        ["company_id", "captured_at", "id"],
        unique=False,
        postgresql_where=sa.text("submitted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_tickets_company_id_reviewed_at"),
        "tickets",
        ["company_id", "reviewed_at"],
        unique=False,
        postgresql_where=sa.text("reviewed_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_tickets_company_id_status_captured_at_id"),
        "tickets",
        ["company_id", "status", "captured_at", "id"],
        unique=False,
        postgresql_where=sa.text("submitted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_tickets_corrected_by_ticket_id"),
        "tickets",
        ["corrected_by_ticket_id"],
        unique=False,
        postgresql_where=sa.text("corrected_by_ticket_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_tickets_corrects_ticket_id"),
        "tickets",
        ["corrects_ticket_id"],
        unique=False,
        postgresql_where=sa.text("corrects_ticket_id IS NOT NULL"),
    )
    op.create_index(
        "ix_tickets_history",
        "tickets",
        [
            "driver_id",
            "captured_at",
            "id",
            sa.literal_column("lower(ticket_number)"),
            sa.literal_column("lower(load_number)"),
        ],
        unique=False,
        postgresql_include=["ticket_number", "load_number", "status"],
        postgresql_where=sa.text("submitted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_tickets_driver_id_status_captured_at_id"),
        "tickets",
        ["driver_id", "status", "captured_at", "id"],
        unique=False,
        postgresql_where=sa.text("submitted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_tickets_driver_id_sync_version_id"),
        "tickets",
        ["driver_id", "sync_version", "id"],
        unique=False,
        postgresql_where=sa.text("submitted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_tickets_family_id"),
        "tickets",
        ["family_id"],
        unique=False,
        postgresql_where=sa.text("submitted_at IS NOT NULL"),
    )
    op.create_index(
        "ix_tickets_incomplete",
        "tickets",
        ["updated_at"],
        unique=False,
        postgresql_where=sa.text("submitted_at IS NULL"),
    )
    op.create_index(
        "ix_tickets_review_delay",
        "tickets",
        ["company_id", sa.literal_column("(reviewed_at - captured_at)")],
        unique=False,
        postgresql_where=sa.text("reviewed_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_tickets_load_id_captured_at_id"),
        "tickets",
        ["load_id", "captured_at", "id"],
        unique=False,
        postgresql_where=sa.text("submitted_at IS NOT NULL"),
    )
    op.create_index(
        "ix_tickets_ticket_number",
        "tickets",
        ["company_id", sa.literal_column("lower(ticket_number)")],
        unique=False,
    )
    op.create_index(
        "uq_tickets_approved_family",
        "tickets",
        ["family_id"],
        unique=True,
        postgresql_where=sa.text("status = 'approved'"),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("load_id", sa.Uuid(), nullable=True),
        sa.Column("load_number", sa.String(), nullable=True),
        sa.Column("ticket_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.String(), nullable=False),
        sa.Column("params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column(
            "sent_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("digested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "kind IN ('written', 'load_assigned', 'load_changed', 'load_reassigned', 'load_cancelled', 'ticket_rejected')",
            name=op.f("ck_messages_kind"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "driver_id"],
            ["drivers.company_id", "drivers.id"],
            name=op.f("fk_messages_company_id_driver_id"),
        ),
        sa.ForeignKeyConstraint(["load_id"], ["loads.id"], name=op.f("fk_messages_load_id")),
        sa.ForeignKeyConstraint(["ticket_id"], ["tickets.id"], name=op.f("fk_messages_ticket_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
    )
    op.create_index(
        "ix_messages_awaiting_digest",
        "messages",
        ["sent_at"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL AND digested_at IS NULL"),
    )
    op.create_index(
        op.f("ix_messages_company_id_sent_at_id"),
        "messages",
        ["company_id", "sent_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_driver_id_sent_at_id"),
        "messages",
        ["driver_id", "sent_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_driver_id_sync_version_id"),
        "messages",
        ["driver_id", "sync_version", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_ticket_id"),
        "messages",
        ["ticket_id"],
        unique=False,
        postgresql_where=sa.text("ticket_id IS NOT NULL"),
    )
    op.create_table(
        "ticket_photos",
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("file_path", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["tickets.id"], name=op.f("fk_ticket_photos_ticket_id")
        ),
        sa.PrimaryKeyConstraint("ticket_id", "key", name=op.f("pk_ticket_photos")),
    )


def downgrade() -> None:
    op.drop_table("ticket_photos")
    op.drop_table("messages")
    op.drop_table("tickets")
    op.drop_table("load_assignments")
    op.drop_table("sessions")
    op.drop_table("reset_codes")
    op.drop_table("loads")
    op.drop_table("drivers")
    op.drop_table("digital_flag_changes")
    op.drop_table("throttles")
    op.drop_table("outbox_mails")
    op.drop_table("job_runs")
    op.drop_table("companies")
