import pytest

from tests.support.clients import get_error, get_invalid_fields
from tests.support.factories import build_digital_ticket, create_id, format_time_from_now

DISABLED = (422, "digital_tickets_disabled")


async def test_flag_is_off_for_a_new_company(driver):
    assert get_error(await driver.post("/tickets", build_digital_ticket())) == DISABLED


async def test_profile_shows_the_flag(dispatch, driver):
    await dispatch.set_digital_flag(True)

    assert (await driver.get_json("/me"))["company"]["digitalTicketsEnabled"] is True


async def test_digital_ticket_is_submitted_without_a_photo(dispatch, driver):
    await dispatch.set_digital_flag(True)

    response = await driver.post("/tickets", build_digital_ticket())

    assert (response.status_code, response.json()["status"]) == (201, "submitted")


async def test_digital_ticket_with_a_photo_waits_for_it(dispatch, driver):
    await dispatch.set_digital_flag(True)

    response = await driver.post("/tickets", build_digital_ticket(photoKeys=[create_id()]))

    assert response.json()["status"] == "uploading"


@pytest.mark.parametrize("signature_name", [None, "  "])
async def test_digital_ticket_needs_a_signature(dispatch, driver, signature_name):
    await dispatch.set_digital_flag(True)

    response = await driver.post("/tickets", build_digital_ticket(signatureName=signature_name))

    assert get_invalid_fields(response) == ["signatureName"]


async def test_ticket_captured_while_the_flag_was_on_is_accepted_later(dispatch, driver):
    await dispatch.set_digital_flag(True)
    body = build_digital_ticket()
    await dispatch.set_digital_flag(False)

    assert (await driver.post("/tickets", body)).status_code == 201


async def test_ticket_captured_while_the_flag_was_off_is_refused_later(dispatch, driver):
    await dispatch.set_digital_flag(True)
    await dispatch.set_digital_flag(False)
    body = build_digital_ticket()
    await dispatch.set_digital_flag(True)

    assert get_error(await driver.post("/tickets", body)) == DISABLED


@pytest.mark.parametrize(("enabled", "status_code"), [(True, 201), (False, 422)])
async def test_future_capture_time_uses_the_current_flag(dispatch, driver, enabled, status_code):
    await dispatch.set_digital_flag(not enabled)
    await dispatch.set_digital_flag(enabled)

    body = build_digital_ticket(capturedAt=format_time_from_now(days=1))

    assert (await driver.post("/tickets", body)).status_code == status_code
