"""Estimates a drive from coordinates alone, without a map provider."""

import math

from haulslip.errors import CoordinatesMissingError
from haulslip.loads.schemas import RouteEstimate, Site

EARTH_RADIUS_KM = 6371.0088
ROAD_DISTANCE_FACTOR = 1.4
LOCAL_DISTANCE_KM = 40
LOCAL_SPEED_KMH = 50
HIGHWAY_SPEED_KMH = 75


def _get_radians(site: Site) -> tuple[float, float]:
    if site.lat is None or site.lng is None:
        raise CoordinatesMissingError
    return math.radians(site.lat), math.radians(site.lng)


def _compute_great_circle_km(origin: Site, destination: Site) -> float:
    origin_lat, origin_lng = _get_radians(origin)
    destination_lat, destination_lng = _get_radians(destination)
    lat_term = math.sin((destination_lat - origin_lat) / 2) ** 2
    lng_term = math.sin((destination_lng - origin_lng) / 2) ** 2
    haversine = lat_term + math.cos(origin_lat) * math.cos(destination_lat) * lng_term
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(min(haversine, 1)))


def estimate_route(origin: Site, destination: Site) -> RouteEstimate:
    distance_km = ROAD_DISTANCE_FACTOR * _compute_great_circle_km(origin, destination)
    local_km = min(distance_km, LOCAL_DISTANCE_KM)
    hours = local_km / LOCAL_SPEED_KMH + (distance_km - local_km) / HIGHWAY_SPEED_KMH
    return RouteEstimate(distance_km=round(distance_km, 1), duration_min=round(hours * 60))
