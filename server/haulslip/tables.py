"""The base class and the column definitions that the tables share."""

from typing import Any

from sqlalchemy import BigInteger, CheckConstraint, ForeignKeyConstraint, func, text
from sqlmodel import Field, SQLModel

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


class Table(SQLModel):
    """Base of every table. Defaults belong in the database: `Query` runs no Python default."""


def define_default(sql_expression: str, **options: Any) -> Any:
    return Field(sa_column_kwargs={"server_default": text(sql_expression)}, **options)


def define_generated_id() -> Any:
    return define_default("gen_random_uuid()", primary_key=True)


def define_current_time() -> Any:
    return Field(sa_column_kwargs={"server_default": func.clock_timestamp()})


def define_sync_version() -> Any:
    return Field(sa_type=BigInteger)


def define_choice_check(column_name: str, choices: tuple[str, ...]) -> CheckConstraint:
    quoted_choices = ", ".join(f"'{choice}'" for choice in choices)
    return CheckConstraint(f"{column_name} IN ({quoted_choices})", name=column_name)


def define_company_driver_key() -> ForeignKeyConstraint:
    """Require that the row's driver belongs to the row's company."""
    return ForeignKeyConstraint(["company_id", "driver_id"], ["drivers.company_id", "drivers.id"])
