from fastapi import APIRouter

from haulslip import errors
from haulslip.auth import password_reset, schemas, service, sessions
from haulslip.auth.dependencies import CurrentSession
from haulslip.database import begin_transaction
from haulslip.dependencies import PoolDependency, SettingsDependency
from haulslip.drivers import service as drivers
from haulslip.drivers.passwords import hash_password
from haulslip.errors import declare_driver_errors, declare_errors

router = APIRouter(tags=["driver"])


@router.get("/me", responses=declare_driver_errors())
async def get_profile(session: CurrentSession, pool: PoolDependency) -> schemas.Profile:
    return await service.get_profile(pool, session.driver_id)


@router.post(
    "/auth/login",
    responses=declare_errors(
        errors.InvalidCredentialsError,
        errors.LoginAccountDisabledError,
        errors.LoginCompanyInactiveError,
        errors.TooManyAttemptsError,
    ),
)
async def sign_in(
    body: schemas.LoginRequest, pool: PoolDependency, settings: SettingsDependency
) -> schemas.LoginResponse:
    account = await service.verify_credentials(pool, settings, body)
    async with begin_transaction(pool) as connection:
        return await service.sign_in(connection, settings, account)


@router.post("/auth/refresh", responses=declare_driver_errors())
async def refresh_token(
    session: CurrentSession, pool: PoolDependency, settings: SettingsDependency
) -> schemas.TokenResponse:
    """Extends the session to 90 days. The previous token stays valid until its own expiry."""
    return schemas.TokenResponse(token=await sessions.renew_session(pool, settings, session.id))


@router.post("/auth/logout", status_code=204, responses=declare_driver_errors())
async def sign_out(session: CurrentSession, pool: PoolDependency) -> None:
    async with begin_transaction(pool) as connection:
        await sessions.revoke_session(connection, session)


@router.post(
    "/auth/password",
    status_code=204,
    responses=declare_driver_errors(errors.IncorrectPasswordError, errors.TooManyAttemptsError),
)
async def change_password(
    body: schemas.PasswordChange,
    session: CurrentSession,
    pool: PoolDependency,
    settings: SettingsDependency,
) -> None:
    """Ends the driver's other sessions."""
    await service.verify_current_password(pool, settings, session.driver_id, body.current_password)
    password_hash = await hash_password(body.new_password, settings.bcrypt_rounds)
    async with begin_transaction(pool) as connection:
        await service.replace_password(connection, session.driver_id, password_hash, session.id)


@router.post(
    "/auth/password-reset", status_code=204, responses=declare_errors(errors.MailUnavailableError)
)
async def request_password_reset(
    body: schemas.PasswordResetRequest, pool: PoolDependency, settings: SettingsDependency
) -> None:
    """E-mails a code that is valid for 15 minutes. The reply is the same for every account."""
    if not settings.is_mail_enabled:
        raise errors.MailUnavailableError
    if account := await password_reset.find_code_recipient(pool, body):
        async with begin_transaction(pool) as connection:
            await password_reset.issue_code(connection, settings, account, body.language)


@router.post(
    "/auth/password-reset/confirm",
    status_code=204,
    responses=declare_errors(errors.InvalidResetCodeError, errors.TooManyAttemptsError),
)
async def confirm_password_reset(
    body: schemas.PasswordResetConfirmation, pool: PoolDependency, settings: SettingsDependency
) -> None:
    """Ends all of the driver's sessions."""
    account = await password_reset.verify_code(pool, settings, body)
    password_hash = await hash_password(body.new_password, settings.bcrypt_rounds)
    async with begin_transaction(pool) as connection:
        await password_reset.redeem_code(connection, settings, account, body.code, password_hash)


@router.post("/devices", status_code=204, responses=declare_driver_errors())
async def register_device(
    body: schemas.DeviceRegistration, session: CurrentSession, pool: PoolDependency
) -> None:
    """Binds the push token to this session, and sets the language of the driver's mail."""
    async with begin_transaction(pool) as connection:
        await drivers.set_language(connection, session.driver_id, body.language)
        await sessions.set_push_token(connection, session.id, body.push_token)
