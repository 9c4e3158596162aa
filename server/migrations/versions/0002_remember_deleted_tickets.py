"""Remember deleted tickets."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "deleted_tickets",
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column(
            "deleted_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["drivers.id"], name=op.f("fk_deleted_tickets_driver_id")
        ),
        sa.PrimaryKeyConstraint("driver_id", "ticket_id", name=op.f("pk_deleted_tickets")),
    )


def downgrade() -> None:
    op.drop_table("deleted_tickets")
