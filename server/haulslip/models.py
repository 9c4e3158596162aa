"""Imports every table, so that the metadata is complete for migrations."""

from sqlmodel import SQLModel

import haulslip.auth.models
import haulslip.companies.models
import haulslip.drivers.models
import haulslip.loads.models
import haulslip.mail.models
import haulslip.messages.models
import haulslip.scheduler
import haulslip.tickets.models  # noqa: F401

metadata = SQLModel.metadata
