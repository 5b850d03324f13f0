FROM node:24-slim AS build
WORKDIR /source
COPY . .
RUN npm pack && npm install --global --prefix /shootday --ignore-scripts ./shootday-*.tgz

FROM node:24-slim
COPY --from=build /shootday /shootday
RUN install --directory --owner node --mode 700 /data
ENV PATH=/shootday/bin:$PATH SHOOTDAY_DATA=/data NODE_ENV=production
USER node
VOLUME /data
EXPOSE 4700
HEALTHCHECK CMD ["node", "--eval", "fetch('http://127.0.0.1:4700/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["shootday"]
CMD ["start", "--lan"]
