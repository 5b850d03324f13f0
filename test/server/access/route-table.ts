// Written from the access rules, and never from the server's own tables: a new route must be added here.

export const ROUTES = {
  anyone: `
    GET /  GET /app  GET /app/*  GET /plan  GET /plan/*  GET /pages  GET /pages/*
    GET /health  GET /openapi.json  POST /auth/code  POST /auth/token`,
  linkHolders: `
    POST /auth/sign-out  POST /workspaces  GET /live  GET /files/:token  PUT /files/:token  GET /callsheets/:token
    GET /call/:token  POST /call/:token  POST /call/:token/opened  GET /call/:token/pdf  GET /call/:token/calendar
    GET /r/:token  POST /r/:token  GET /sign/:token  POST /sign/:token
    GET /o/:token  POST /o/:token  GET /o/:token/pdf  GET /card/:token  POST /card/:token
    GET /call/:token/receipts  POST /call/:token/receipts  GET /t/:code  POST /texts/events
    GET /a/:token  POST /a/:token  POST /call/:token/got-it  GET /call/:token/attachments/:attachmentId`,
  everyone: `
    POST /actions  POST /auth/phone-link  GET /presence  GET /workspace  GET /outbox  GET /time-zones
    GET /shoots  GET /shoots/:id  GET /shoots/:id/schedule
    GET /push/key  POST /push/device  POST /push/claims  POST /push/test`,
  // A shooter reads no upload but the pictures of their own shoots' shots.
  staff: `
    POST /uploads  GET /uploads/:sha256  GET /budget-changes/:id/overage.pdf
    GET /shoots/:id/callsheet/pdf  GET /shoots/:id/bookings/:bookingId/call-link  GET /shoots/:id/text-links
    GET /shoots/:id/stopped-texts  GET /look-ups  POST /shoots/:id/look-ups
    GET /shoots/:id/locations/:locationId/matches  GET /shoots/:id/locations/:locationId/hospitals
    GET /shoots/:id/deadlines  GET /shoots/:id/history  GET /shoots/:id/schedule/pdf  GET /shoots/:id/shot-list/pdf
    GET /projects/:id  GET /projects/:id/stripboard  GET /search
    GET /projects/:id/day-out-of-days.pdf  GET /projects/:id/day-out-of-days.csv
    GET /projects/:id/one-liner.pdf  GET /projects/:id/one-liner.csv  POST /projects/:id/arrangements
    GET /projects/:id/shooting-schedule.pdf  GET /projects/:id/shooting-schedule.csv  GET /shoots/:id/sides/pdf
    GET /projects/:id/budget  GET /shoots/:id/time-cards  GET /shoots/:id/time-cards.pdf  GET /shoots/:id/time-cards.csv
    GET /releases  GET /releases/certificate  GET /shoots/:id/releases.zip
    POST /shoots/:id/releases/:releaseId/qr  GET /shoots/:id/releases/:releaseId/pdf
    GET /shoots/:id/wrap-preview.pdf  GET /shoots/:id/wrap-reports/:reportId/pdf  GET /shoots/:id/exports/:name
    GET /projects/:id/exports/:file`,
  producers: `
    GET /projects/:id/books.zip  GET /shoots/:id/time-cards/:bookingId/link
    POST /budget-changes/:id/decision  GET /budget-changes/:id/client-link  POST /shoots/:id/lock`,
  owners: `
    GET /personal-data  POST /personal-data/export  POST /personal-data/erase  POST /samples  DELETE /samples
    POST /shoots/:id/shooters/:memberId/invitation-link`,
};
