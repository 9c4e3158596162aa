"""Operator commands: `python -m haulslip --help`."""

import asyncio
import json
from collections.abc import Awaitable, Callable
from typing import Annotated, NoReturn, TypeVar

import asyncpg
import typer
from pydantic import ValidationError

from haulslip.companies import service as companies
from haulslip.companies.schemas import CompanyCreate
from haulslip.config import DatabaseSettings, SettingsError, load_settings
from haulslip.database import UNAVAILABLE_ERRORS, Connection, begin_transaction, create_pool
from haulslip.drivers import sync
from haulslip.errors import ApiError
from haulslip.schemas import ResponseModel

ResultT = TypeVar("ResultT")
CodeOption = Annotated[str, typer.Option(help="The company code that drivers type at sign-in.")]

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def _exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def _run_transaction(operation: Callable[[Connection], Awaitable[ResultT]]) -> ResultT:
    async def run_operation() -> ResultT:
        database_url = load_settings(DatabaseSettings).database_url.get_secret_value()
        async with create_pool(database_url, 1) as pool, begin_transaction(pool) as connection:
            return await operation(connection)

    try:
        return asyncio.run(run_operation())
    except (SettingsError, ApiError) as error:
        _exit_with_error(str(error))
    except asyncpg.UndefinedTableError:
        _exit_with_error("The database has no tables. Run: alembic upgrade head")
    except (asyncpg.InvalidAuthorizationSpecificationError, *UNAVAILABLE_ERRORS) as error:
        _exit_with_error(f"Cannot use the database in DATABASE_URL: {error}")


def _print_result(operation: Callable[[Connection], Awaitable[ResponseModel]]) -> None:
    typer.echo(_run_transaction(operation).model_dump_json(by_alias=True, indent=2))


@app.command()
def create_company(
    code: CodeOption, name: Annotated[str, typer.Option(help="The name that drivers see.")]
) -> None:
    """Create a company and print its API key, once."""
    try:
        company = CompanyCreate(code=code, name=name)
    except ValidationError as error:
        _exit_with_error("\n".join(f"--{item['loc'][0]}: {item['msg']}" for item in error.errors()))
    _print_result(lambda connection: companies.create_company(connection, company))


@app.command()
def rotate_api_key(code: CodeOption) -> None:
    """Replace a company's API key and print the new one, once."""
    _print_result(lambda connection: companies.rotate_api_key(connection, code))


@app.command()
def activate_company(code: CodeOption) -> None:
    """Accept a company's drivers and API key again."""
    _print_result(lambda connection: companies.set_active(connection, code, active=True))


@app.command()
def deactivate_company(code: CodeOption) -> None:
    """Refuse a company's drivers and API key at once. Its data is kept."""
    _print_result(lambda connection: companies.set_active(connection, code, active=False))


@app.command()
def invalidate_cursors() -> None:
    """Make every app sync in full. Run this after a restore."""
    driver_count = _run_transaction(sync.invalidate_cursors)
    typer.echo(json.dumps({"driverCount": driver_count}))


@app.command()
def export_openapi() -> None:
    """Print the OpenAPI document. Needs no settings."""
    # Building the routes would double the start-up time of the other commands.
    from haulslip.main import build_api

    typer.echo(json.dumps(build_api().openapi(), indent=2))
