name: shootday

services:
  shootday:
    build: .
    restart: unless-stopped
    stop_grace_period: 1m
    environment:
      PUBLIC_URL: https://${DOMAIN:?Copy .env.example to .env and fill it in}
      SMTP_URL: ${SMTP_URL:?}
      MAIL_FROM: ${MAIL_FROM:?}
      IMAP_URL: ${IMAP_URL:-}
      WEATHER_URL: ${WEATHER_URL:-}
      PLACES_URL: ${PLACES_URL:-}
      SMS_URL: ${SMS_URL:-}
      SMS_FROM: ${SMS_FROM:-}
      SMS_SIGNING_KEY: ${SMS_SIGNING_KEY:-}
      SMS_DAILY_CAP: ${SMS_DAILY_CAP:-}
      EXPO_ACCESS_TOKEN: ${EXPO_ACCESS_TOKEN:-}
      MONGODB_URL: mongodb://mongo/shootday?replicaSet=shootday
    volumes: [data:/data]
    networks: [default, database]
    depends_on:
      mongo: { condition: service_healthy }

  # It has no password, so it is on a network that only Shootday can reach.
  mongo:
    image: "mongo:${MONGODB_SERIES:?Set it in .env, to 8.0 if Shootday 0.1.0 made this database}"
    restart: unless-stopped
    command: [--replSet, shootday, --bind_ip_all, --wiredTigerCacheSizeGB, "0.5", --quiet]
    volumes: [mongo:/data/db]
    networks: [database]
    healthcheck:
      # Transactions need a replica set. The first check makes one of this single node.
      test:
        - CMD
        - mongosh
        - --quiet
        - --eval
        - "try { rs.status() } catch { rs.initiate({ _id: 'shootday', members: [{ _id: 0, host: 'mongo' }] }) }; quit(db.hello().isWritablePrimary ? 0 : 1)"
      interval: 1m
      start_period: 2m
      start_interval: 3s

  caddy:
    image: caddy:2
    restart: unless-stopped
    command: [caddy, reverse-proxy, --from, "${DOMAIN}", --to, "shootday:4700"]
    ports: ["80:80", "443:443", "443:443/udp"]
    volumes: [caddy:/data]

networks:
  database: { internal: true }

volumes:
  data:
  mongo:
  caddy:
