"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "a9ab39ce8d08"
down_revision = None


def upgrade() -> None:
    create_application_tables()
    create_broker_tables()


def create_application_tables() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_table(
        "organizations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("roster_reset_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("allow_badge", sa.Boolean(), nullable=False),
        sa.Column("allow_qr", sa.Boolean(), nullable=False),
        sa.Column("allow_hid", sa.Boolean(), nullable=False),
        sa.Column("transfers_enabled", sa.Boolean(), nullable=False),
        sa.Column("schedule_email_enabled", sa.Boolean(), nullable=False),
        sa.Column("min_break_minutes", sa.Integer(), nullable=False),
        sa.Column("punch_photo", sa.Boolean(), nullable=False),
        sa.Column("idle_timeout_sec", sa.Integer(), nullable=False),
        sa.Column("max_shift_hours", sa.Integer(), nullable=False),
        sa.Column("default_language", sa.Text(), nullable=False),
        sa.Column("workweek_start_day", sa.Integer(), nullable=False),
        sa.Column("pay_period", sa.Text(), nullable=False),
        sa.Column("pay_period_anchor_date", sa.Date(), nullable=True),
        sa.Column("paid_break_max_minutes", sa.Integer(), nullable=False),
        sa.Column("overtime_rule", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "default_language IN ('en', 'es')", name=op.f("ck_organizations_default_language")
        ),
        sa.CheckConstraint(
            "overtime_rule IN ('weekly', 'california', 'none')",
            name=op.f("ck_organizations_overtime_rule"),
        ),
        sa.CheckConstraint(
            "pay_period IN ('weekly', 'biweekly', 'semimonthly', 'monthly')",
            name=op.f("ck_organizations_pay_period"),
        ),
        sa.CheckConstraint(
            "allow_badge OR allow_qr OR allow_hid",
            name=op.f("ck_organizations_identification_method"),
        ),
        sa.CheckConstraint(
            "min_break_minutes BETWEEN 0 AND 120", name=op.f("ck_organizations_min_break_minutes")
        ),
        sa.CheckConstraint(
            "workweek_start_day BETWEEN 0 AND 6", name=op.f("ck_organizations_workweek_start_day")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organizations")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "admin_users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("role IN ('owner', 'admin')", name=op.f("ck_admin_users_role")),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_admin_users_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_admin_users")),
    )
    op.create_index(op.f("ix_admin_users_org_id"), "admin_users", ["org_id"], unique=False)
    op.create_index(
        "uq_admin_users_email",
        "admin_users",
        ["email"],
        unique=True,
        postgresql_where=sa.text("removed_at IS NULL"),
    )
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "sort_name",
            sa.Text(),
            sa.Computed(
                r"lower(regexp_replace(normalize(name, NFD), '[\u0300-\u036f]', '', 'g'))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.CheckConstraint("type IN ('job', 'costCenter')", name=op.f("ck_jobs_type")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_jobs_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
        sa.UniqueConstraint("org_id", "id", name=op.f("uq_jobs_org_id_id")),
    )
    op.create_index(
        "uq_jobs_org_id_code", "jobs", ["org_id", sa.literal_column("upper(code)")], unique=True
    )
    op.create_table(
        "questions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("options", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("applies_to", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("required", sa.Boolean(), nullable=False),
        sa.Column("flagged_answers", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("type IN ('yesno', 'choice', 'text')", name=op.f("ck_questions_type")),
        sa.CheckConstraint("char_length(text) BETWEEN 1 AND 200", name=op.f("ck_questions_text")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_questions_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_questions")),
    )
    op.create_index(
        op.f("ix_questions_org_id_order"), "questions", ["org_id", "order"], unique=False
    )
    op.create_table(
        "sites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_sites_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sites")),
        sa.UniqueConstraint("org_id", "id", name=op.f("uq_sites_org_id_id")),
        sa.UniqueConstraint("org_id", "name", name=op.f("uq_sites_org_id_name")),
    )
    op.create_table(
        "admin_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("admin_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["admin_id"], ["admin_users.id"], name=op.f("fk_admin_sessions_admin_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_admin_sessions")),
    )
    op.create_index(
        op.f("ix_admin_sessions_admin_id"), "admin_sessions", ["admin_id"], unique=False
    )
    op.create_table(
        "associates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "sort_name",
            sa.Text(),
            sa.Computed(
                "lower(regexp_replace(normalize(display_name, NFD), '[\\u0300-\\u036f]', '', 'g'))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("badge_id", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("payroll_id", sa.Text(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "activation_change_times",
            sa.ARRAY(sa.DateTime(timezone=True)),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("qr_token", sa.Text(), nullable=False),
        sa.Column(
            "qr_token_hash",
            sa.Text(),
            sa.Computed("encode(sha256(qr_token::bytea), 'hex')", persisted=True),
            nullable=False,
        ),
        sa.Column("qr_token_issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("current_job_id", sa.Uuid(), nullable=True),
        sa.Column("shift_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_punch_type", sa.Text(), nullable=True),
        sa.Column("last_punch_time", sa.DateTime(timezone=True), nullable=True),
        sa.Column("replayed_until", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("badge_id ~ '^[A-Za-z0-9]{1,32}$'", name=op.f("ck_associates_badge_id")),
        sa.CheckConstraint(
            "status IN ('off', 'working', 'break')", name=op.f("ck_associates_status")
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "current_job_id"],
            ["jobs.org_id", "jobs.id"],
            name=op.f("fk_associates_org_id_current_job_id"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_associates_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_associates")),
        sa.UniqueConstraint("org_id", "id", name=op.f("uq_associates_org_id_id")),
        sa.UniqueConstraint("qr_token_hash", name=op.f("uq_associates_qr_token_hash")),
    )
    op.create_index(
        op.f("ix_associates_org_id_sort_name_id"),
        "associates",
        ["org_id", "sort_name", "id"],
        unique=False,
    )
    op.create_index(
        "uq_associates_org_id_badge_id",
        "associates",
        ["org_id", sa.literal_column("upper(badge_id)")],
        unique=True,
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retired_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("app_version", sa.Text(), nullable=True),
        sa.Column("unsent_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "status IN ('pending', 'active', 'retired')", name=op.f("ck_devices_status")
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "site_id"],
            ["sites.org_id", "sites.id"],
            name=op.f("fk_devices_org_id_site_id"),
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_devices_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("org_id", "id", name=op.f("uq_devices_org_id_id")),
    )
    op.create_table(
        "punches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("associate_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("method", sa.Text(), nullable=False),
        sa.Column(
            "answers", postgresql.JSONB(astext_type=sa.Text()), server_default="[]", nullable=False
        ),
        sa.Column("photo_path", sa.Text(), nullable=True),
        sa.Column("punch_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("device_time", sa.DateTime(timezone=True), nullable=True),
        sa.Column("clock_offset_ms", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("server_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("min_break_minutes", sa.SmallInteger(), nullable=False),
        sa.Column("max_shift_hours", sa.SmallInteger(), nullable=False),
        sa.Column(
            "associate_inactive", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("flag_reasons", sa.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column(
            "flagged",
            sa.Boolean(),
            sa.Computed("flag_reasons <> '{}'", persisted=True),
            nullable=False,
        ),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reviewed_by_id", sa.Uuid(), nullable=True),
        sa.Column(
            "needs_review",
            sa.Boolean(),
            sa.Computed(
                "(flag_reasons <> '{}' OR reject_reason IS NOT NULL)"
                " AND reviewed_at IS NULL AND NOT superseded AND NOT voided",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("corrected_from_id", sa.Uuid(), nullable=True),
        sa.Column("superseded", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("voided", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "method IN ('badge', 'qr', 'hid', 'admin')", name=op.f("ck_punches_method")
        ),
        sa.CheckConstraint(
            "reject_reason IN ('duplicate_punch', 'invalid_transition', 'associate_inactive')",
            name=op.f("ck_punches_reject_reason"),
        ),
        sa.CheckConstraint(
            "type <> 'transfer' OR job_id IS NOT NULL", name=op.f("ck_punches_transfer_job")
        ),
        sa.CheckConstraint(
            "type IN ('in', 'out', 'breakStart', 'breakEnd', 'transfer')",
            name=op.f("ck_punches_type"),
        ),
        sa.CheckConstraint(
            "(created_by_id IS NULL) = (reason IS NULL)", name=op.f("ck_punches_reason")
        ),
        sa.CheckConstraint("punch_time <= server_time", name=op.f("ck_punches_punch_time")),
        sa.ForeignKeyConstraint(
            ["corrected_from_id"], ["punches.id"], name=op.f("fk_punches_corrected_from_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["admin_users.id"], name=op.f("fk_punches_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "associate_id"],
            ["associates.org_id", "associates.id"],
            name=op.f("fk_punches_org_id_associate_id"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "device_id"],
            ["devices.org_id", "devices.id"],
            name=op.f("fk_punches_org_id_device_id"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "job_id"], ["jobs.org_id", "jobs.id"], name=op.f("fk_punches_org_id_job_id")
        ),
        sa.ForeignKeyConstraint(
            ["reviewed_by_id"], ["admin_users.id"], name=op.f("fk_punches_reviewed_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_punches")),
    )
    op.create_index(
        op.f("ix_punches_associate_id_punch_time_sequence"),
        "punches",
        ["associate_id", "punch_time", "sequence"],
        unique=False,
    )
    op.create_index(
        "ix_punches_flagged",
        "punches",
        ["org_id", "punch_time", "sequence"],
        unique=False,
        postgresql_where=sa.text("flagged"),
    )
    op.create_index(
        "ix_punches_needs_review",
        "punches",
        ["org_id", "punch_time", "sequence"],
        unique=False,
        postgresql_where=sa.text("needs_review"),
    )
    op.create_index(
        op.f("ix_punches_org_id_punch_time_sequence"),
        "punches",
        ["org_id", "punch_time", "sequence"],
        unique=False,
    )
    op.create_index(
        "ix_punches_rejected",
        "punches",
        ["org_id", "punch_time", "sequence"],
        unique=False,
        postgresql_where=sa.text("reject_reason IS NOT NULL"),
    )
    op.create_index(
        "uq_punches_corrected_from_id",
        "punches",
        ["corrected_from_id"],
        unique=True,
        postgresql_where=sa.text("corrected_from_id IS NOT NULL"),
    )
    op.create_table(
        "registration_codes",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_registration_codes_device_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_registration_codes")),
        sa.UniqueConstraint("device_id", name=op.f("uq_registration_codes_device_id")),
    )
    op.create_table(
        "shifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("associate_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("start", sa.Time(), nullable=False),
        sa.Column("end", sa.Time(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column(
            "local_start",
            sa.DateTime(),
            sa.Computed("date + start", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "local_end",
            sa.DateTime(),
            sa.Computed('date + ("end" < start)::integer + "end"', persisted=True),
            nullable=False,
        ),
        postgresql.ExcludeConstraint(
            (sa.column("associate_id"), "="),
            (sa.text("tsrange(local_start, local_end)"), "&&"),
            using="gist",
            name="ex_shifts_overlap",
        ),
        sa.CheckConstraint('start <> "end"', name=op.f("ck_shifts_duration")),
        sa.ForeignKeyConstraint(
            ["org_id", "associate_id"],
            ["associates.org_id", "associates.id"],
            name=op.f("fk_shifts_org_id_associate_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "job_id"], ["jobs.org_id", "jobs.id"], name=op.f("fk_shifts_org_id_job_id")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_shifts_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shifts")),
    )
    op.create_index(
        op.f("ix_shifts_associate_id_date"), "shifts", ["associate_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_shifts_org_id_date_start"), "shifts", ["org_id", "date", "start"], unique=False
    )
    op.execute("""
        CREATE FUNCTION refuse_punch_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION 'punches is append-only, got %', TG_OP;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER refuse_punch_deletion BEFORE DELETE OR TRUNCATE ON punches
        FOR EACH STATEMENT EXECUTE FUNCTION refuse_punch_deletion()
    """)
    op.create_table(
        "password_reset_codes",
        sa.Column("admin_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["admin_id"], ["admin_users.id"], name=op.f("fk_password_reset_codes_admin_id")
        ),
        sa.PrimaryKeyConstraint("admin_id", name=op.f("pk_password_reset_codes")),
    )
    op.create_table(
        "exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("report", sa.Text(), nullable=False),
        sa.Column("format", sa.Text(), nullable=False),
        sa.Column("range_start", sa.Date(), nullable=False),
        sa.Column("range_end", sa.Date(), nullable=False),
        sa.Column("associate_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("failure_code", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("progress_percent", sa.Integer(), nullable=False),
        sa.Column("byte_count", sa.BigInteger(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("format IN ('csv', 'xlsx')", name=op.f("ck_exports_format")),
        sa.CheckConstraint(
            "report IN ('totals', 'daily', 'punches')", name=op.f("ck_exports_report")
        ),
        sa.CheckConstraint(
            "status IN ('queued', 'running', 'ready', 'failed')", name=op.f("ck_exports_status")
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "associate_id"],
            ["associates.org_id", "associates.id"],
            name=op.f("fk_exports_org_id_associate_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_exports_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_exports")),
    )
    op.create_index(op.f("ix_exports_expires_at"), "exports", ["expires_at"], unique=False)
    op.create_table(
        "timecard_approvals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("associate_id", sa.Uuid(), nullable=False),
        sa.Column("range_start", sa.Date(), nullable=False),
        sa.Column("range_end", sa.Date(), nullable=False),
        sa.Column("regular_seconds", sa.Integer(), nullable=False),
        sa.Column("overtime_seconds", sa.Integer(), nullable=False),
        sa.Column("double_time_seconds", sa.Integer(), nullable=False),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("approved_by_id", sa.Uuid(), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_by_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("range_start <= range_end", name=op.f("ck_timecard_approvals_range")),
        sa.ForeignKeyConstraint(
            ["approved_by_id"],
            ["admin_users.id"],
            name=op.f("fk_timecard_approvals_approved_by_id"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "associate_id"],
            ["associates.org_id", "associates.id"],
            name=op.f("fk_timecard_approvals_org_id_associate_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_timecard_approvals_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["revoked_by_id"], ["admin_users.id"], name=op.f("fk_timecard_approvals_revoked_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_timecard_approvals")),
    )
    op.create_index(
        "uq_timecard_approvals_current",
        "timecard_approvals",
        ["associate_id", "range_start", "range_end"],
        unique=True,
        postgresql_where=sa.text("revoked_at IS NULL"),
    )
    op.create_table(
        "export_chunks",
        sa.Column("export_id", sa.Uuid(), nullable=False),
        sa.Column("byte_offset", sa.BigInteger(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["export_id"],
            ["exports.id"],
            name=op.f("fk_export_chunks_export_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("export_id", "byte_offset", name=op.f("pk_export_chunks")),
    )
    op.create_table(
        "email_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("associate_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("range_start", sa.Date(), nullable=True),
        sa.Column("range_end", sa.Date(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("kind IN ('schedule', 'qrCode')", name=op.f("ck_email_requests_kind")),
        sa.CheckConstraint("language IN ('en', 'es')", name=op.f("ck_email_requests_language")),
        sa.CheckConstraint(
            "status IN ('queued', 'sent', 'failed')", name=op.f("ck_email_requests_status")
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "associate_id"],
            ["associates.org_id", "associates.id"],
            name=op.f("fk_email_requests_org_id_associate_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_email_requests_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_requests")),
    )
    op.create_index(
        op.f("ix_email_requests_associate_id"), "email_requests", ["associate_id"], unique=False
    )
    op.create_index(
        op.f("ix_email_requests_created_at"),
        "email_requests",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'queued'"),
    )


def create_broker_tables() -> None:
    """kombu would create these on first use, but processes that start together would race."""
    op.execute("CREATE SEQUENCE queue_id_sequence")
    # The sequence can wrap around, because consumed messages are purged.
    op.execute("CREATE SEQUENCE message_id_sequence AS integer CYCLE")
    op.create_table(
        "kombu_queue",
        sa.Column("id", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("name", sa.String(200), unique=True),
    )
    op.create_table(
        "kombu_message",
        sa.Column("id", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("visible", sa.Boolean(), index=True),
        sa.Column("timestamp", sa.DateTime()),
        sa.Column("payload", sa.Text(), nullable=False),
        sa.Column("version", sa.SmallInteger(), nullable=False),
        sa.Column("queue_id", sa.Integer(), sa.ForeignKey("kombu_queue.id")),
    )
    op.execute("INSERT INTO kombu_queue VALUES (nextval('queue_id_sequence'), 'celery')")
