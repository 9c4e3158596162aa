from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from haulslip.tables import Table, define_current_time, define_default, define_generated_id


class CompanyRow(Table, table=True):
    __tablename__ = "companies"
    __table_args__ = (CheckConstraint("code = upper(code)", name="code_is_upper_case"),)

    id: UUID = define_generated_id()
    code: str = Field(unique=True)
    name: str
    active: bool = define_default("true")
    digital_tickets_enabled: bool = define_default("false")
    api_key_hash: bytes = Field(unique=True)
    created_at: datetime = define_current_time()


class DigitalFlagChangeRow(Table, table=True):
    """The history of digital_tickets_enabled, which is false before a company's first row."""

    __tablename__ = "digital_flag_changes"

    company_id: UUID = Field(primary_key=True, foreign_key="companies.id")
    changed_at: datetime = Field(primary_key=True)
    enabled: bool
