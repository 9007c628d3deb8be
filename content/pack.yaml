version: "2027.1"
publishedAt: "2027-01-08"
