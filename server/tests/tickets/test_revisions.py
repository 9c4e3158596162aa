import asyncio

import pytest

from haulslip.tickets.jobs import purge_abandoned_uploads
from tests.support.clients import get_error
from tests.support.factories import create_id


@pytest.fixture
async def partial_ticket(driver, list_new_files):
    """A ticket of which one photo of two is stored."""
    body = await driver.start_ticket(photo_count=2, netTons=20)
    await driver.send_photo(body, 0)
    return body


async def age_tickets(pool, driver, age_days):
    await pool.execute(
        "UPDATE tickets SET updated_at = now() - make_interval(days => $2) WHERE driver_id = $1",
        driver.id,
        age_days,
    )


async def test_higher_revision_replaces_the_record_and_keeps_stored_photos(driver, partial_ticket):
    response = await driver.post("/tickets", partial_ticket | {"revision": 2, "netTons": 21})

    assert (response.status_code, response.json()["netTons"]) == (200, 21)
    assert response.json()["missingPhotoKeys"] == partial_ticket["photoKeys"][1:]


@pytest.mark.parametrize("revision", [1, 2])
async def test_same_or_lower_revision_changes_nothing(driver, partial_ticket, revision):
    await driver.post("/tickets", partial_ticket | {"revision": 2, "netTons": 21})

    response = await driver.post("/tickets", partial_ticket | {"revision": revision, "netTons": 22})

    assert (response.json()["revision"], response.json()["netTons"]) == (2, 21)


async def test_highest_of_concurrent_revisions_is_kept(driver):
    body = await driver.start_ticket()
    edits = [body | {"revision": n, "ticketNumber": f"N{n}"} for n in (4, 2, 3)]

    await asyncio.gather(*(driver.post("/tickets", edit) for edit in edits))

    assert (await driver.send_photo(body)).json()["ticketNumber"] == "N4"


async def test_revision_deletes_the_file_of_a_removed_photo(driver, partial_ticket, list_new_files):
    edit = {"revision": 2, "photoKeys": partial_ticket["photoKeys"][1:]}

    await driver.post("/tickets", partial_ticket | edit)

    assert list_new_files() == []


async def test_revision_without_a_missing_photo_completes_the_ticket(driver, partial_ticket):
    edit = {"revision": 2, "photoKeys": partial_ticket["photoKeys"][:1]}

    assert (await driver.post("/tickets", partial_ticket | edit)).json()["status"] == "submitted"


async def test_complete_ticket_refuses_a_higher_revision(driver, partial_ticket):
    await driver.send_photo(partial_ticket, 1)

    response = await driver.post("/tickets", partial_ticket | {"revision": 2, "netTons": 21})

    assert get_error(response) == (409, "ticket_already_submitted")
    assert (await driver.get_ticket(partial_ticket))["netTons"] == 20


async def test_delete_removes_an_incomplete_ticket_and_its_files(
    driver, partial_ticket, list_new_files
):
    response = await driver.delete(f"/tickets/{partial_ticket['id']}")

    assert (response.status_code, list_new_files()) == (204, [])
    assert get_error(await driver.send_photo(partial_ticket, 1)) == (404, "not_found")


async def test_delete_refuses_a_complete_ticket(driver):
    ticket = await driver.submit_ticket()

    response = await driver.delete(f"/tickets/{ticket['id']}")

    assert get_error(response) == (409, "ticket_already_submitted")
    assert (await driver.get_photo(ticket)).status_code == 200


async def test_delete_of_an_unknown_ticket_is_404(driver):
    assert get_error(await driver.delete(f"/tickets/{create_id()}")) == (404, "not_found")


@pytest.mark.parametrize(("age_days", "file_count"), [(29, 1), (31, 0)])
async def test_purge_deletes_an_upload_after_30_days(
    driver, partial_ticket, pool, settings, list_new_files, age_days, file_count
):
    await age_tickets(pool, driver, age_days)

    await purge_abandoned_uploads(pool, settings.media_dir)

    assert len(list_new_files()) == file_count


async def test_purge_keeps_an_old_complete_ticket(driver, pool, settings):
    ticket = await driver.submit_ticket()
    await age_tickets(pool, driver, 400)

    await purge_abandoned_uploads(pool, settings.media_dir)

    assert (await driver.get_photo(ticket)).status_code == 200


async def test_retry_postpones_the_purge(driver, partial_ticket, pool, settings):
    await age_tickets(pool, driver, 31)
    await driver.post("/tickets", partial_ticket)

    await purge_abandoned_uploads(pool, settings.media_dir)

    assert (await driver.send_photo(partial_ticket, 1)).json()["status"] == "submitted"


async def test_purged_ticket_starts_again_with_every_photo(driver, partial_ticket, pool, settings):
    await age_tickets(pool, driver, 31)
    await purge_abandoned_uploads(pool, settings.media_dir)

    response = await driver.post("/tickets", partial_ticket)

    assert response.json()["missingPhotoKeys"] == partial_ticket["photoKeys"]
