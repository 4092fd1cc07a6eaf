-- The login that development and the tests use on a local PostgreSQL server.
SELECT 'CREATE ROLE vardkase LOGIN CREATEDB PASSWORD ''vardkase'''
WHERE NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'vardkase')
\gexec
