"""HTTP clients that act as the app and as a company's dispatch platform."""

import asyncio
import csv
import io
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

from tests.support import factories
from tests.support.waiting import WAIT_TIMEOUT_SECONDS


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def read_csv_rows(response):
    assert response.is_success, response.text
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"), newline="")))


def get_error(response):
    return response.status_code, response.json()["code"]


def get_invalid_fields(response):
    assert get_error(response) == (422, "validation_failed")
    return [item["field"] for item in response.json()["fields"]]


def get_ids(items):
    return [item["id"] for item in items]


class Client:
    def __init__(self, http, url, token=None):
        self.http, self.url, self.token = http, url, token

    async def request(self, method, path, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        headers = authorization | (headers or {})
        return await self.http.request(method, self.url + path, headers=headers, **options)

    async def get(self, path, **params):
        return await self.request("GET", path, params=params or None)

    async def post(self, path, body=None):
        return await self.request("POST", path, json=body)

    async def post_text(self, path, text):
        headers = {"Content-Type": "application/json"}
        return await self.request("POST", path, headers, content=text)

    async def patch(self, path, **body):
        return await self.request("PATCH", path, json=body)

    async def delete(self, path):
        return await self.request("DELETE", path)

    async def get_json(self, path, **params):
        return read_json(await self.get(path, **params))

    async def get_items(self, path, **params):
        return (await self.get_json(path, **params))["items"]

    async def get_sync_cursor(self, path):
        return (await self.get_json(path))["syncCursor"]

    async def get_all_pages(self, path, **params):
        page = await self.get_json(path, **params)
        if page["nextCursor"] is None:
            return [page["items"]]
        params["cursor"] = page["nextCursor"]
        return [page["items"], *await self.get_all_pages(path, **params)]

    def connect_socket(self):
        return connect(self.url.replace("http", "ws", 1) + "/ws", proxy=None)


class DriverClient(Client):
    def __init__(self, http, url, login):
        super().__init__(http, url, login["token"])
        self.login = login
        self.id, self.username = login["driver"]["id"], login["driver"]["username"]
        self.identifier = {"companyCode": login["company"]["code"], "username": self.username}

    def use_server(self, url):
        return DriverClient(self.http, url, self.login)

    async def send_login(self, **fields):
        credentials = self.identifier | {"password": factories.PASSWORD} | fields
        return await Client(self.http, self.url).post("/auth/login", credentials)

    async def sign_in_again(self):
        return DriverClient(self.http, self.url, read_json(await self.send_login()))

    async def send_photo_parts(self, ticket, parts):
        files = [("photos", (filename, content, "image/jpeg")) for filename, content in parts]
        return await self.request("POST", f"/tickets/{ticket['id']}/photos", files=files)

    async def send_photo(self, ticket, index=0, content=None):
        content = factories.build_photo() if content is None else content
        return await self.send_photo_parts(ticket, [(f"{ticket['photoKeys'][index]}.jpg", content)])

    async def get_photo(self, ticket, index=0, **params):
        key = ticket["photoKeys"][index]
        return await self.get(f"/tickets/{ticket['id']}/photos/{key}", **params)

    async def start_ticket(self, **fields):
        """Send only the record, and return the body that was sent."""
        body = factories.build_ticket(**fields)
        read_json(await self.post("/tickets", body))
        return body

    async def submit_ticket(self, **fields):
        """Upload a ticket with one photo, and return the stored ticket."""
        return read_json(await self.send_photo(await self.start_ticket(**fields)))

    async def get_ticket(self, ticket):
        return await self.get_json(f"/tickets/{ticket['id']}")

    async def set_load_status(self, load, status, **fields):
        return await self.patch(f"/loads/{load['id']}/status", status=status, **fields)

    @asynccontextmanager
    async def open_socket(self):
        async with self.connect_socket() as socket:
            await socket.send(json.dumps({"token": self.token}))
            assert await receive_type(socket) == "ready"
            yield socket


async def receive_type(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), WAIT_TIMEOUT_SECONDS))["type"]


async def wait_for_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), WAIT_TIMEOUT_SECONDS)
    return socket.close_code


class DispatchClient(Client):
    def __init__(self, http, url, company):
        super().__init__(http, url, company.api_key)
        self.company = company

    def use_server(self, url):
        return DispatchClient(self.http, url, self.company)

    async def create_driver(self, **fields):
        """Create a driver, and return their signed-in client."""
        body = factories.build_driver(**fields)
        read_json(await self.post("/dispatch/drivers", body))
        login = await self.post("/auth/login", body | {"companyCode": self.company.code})
        return DriverClient(self.http, self.url, read_json(login))

    async def update_driver(self, driver, **fields):
        return read_json(await self.patch(f"/dispatch/drivers/{driver.id}", **fields))

    async def create_load(self, driver, **fields):
        body = factories.build_load(driver.id, **fields)
        return read_json(await self.post("/dispatch/loads", body))

    async def update_load(self, load, **fields):
        return read_json(await self.patch(f"/dispatch/loads/{load['id']}", **fields))

    async def send_message(self, driver, **fields):
        body = {"driverId": driver.id, "title": "Gate", "body": "Use the north gate."} | fields
        return read_json(await self.post("/dispatch/messages", body))

    async def set_digital_flag(self, enabled):
        return read_json(await self.patch("/dispatch/company", digitalTicketsEnabled=enabled))

    async def approve_ticket(self, ticket):
        return read_json(await self.post(f"/dispatch/tickets/{ticket['id']}/approve"))

    async def reject_ticket(self, ticket, reason="Not readable"):
        path = f"/dispatch/tickets/{ticket['id']}/reject"
        return read_json(await self.post(path, {"reason": reason}))

    async def export_rows(self, **params):
        return read_csv_rows(await self.get("/dispatch/tickets.csv", **params))
