"""Gives routes the resources that the lifespan created."""

from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from haulslip.config import Settings
from haulslip.database import Pool


async def get_pool(connection: HTTPConnection) -> Pool:
    return connection.app.state.pool


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


PoolDependency = Annotated[Pool, Depends(get_pool)]
SettingsDependency = Annotated[Settings, Depends(get_settings)]
